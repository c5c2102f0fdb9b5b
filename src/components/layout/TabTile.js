import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {RADIUS, SPACING} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tile from '../Tile';

// A navigation tile, with a badge when `failedCount` is positive.
const TabTile = ({title, icon, failedCount = 0, isSelected, onPress}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  const hasBadge = failedCount > 0;
  const label = hasBadge ? `${title}, ${t('tabs.failedCount', {count: failedCount})}` : title;

  return (
    <Tile label={label} isSelected={isSelected} onPress={onPress}>
      <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      <AppText variant="tabLabel" color={isSelected ? 'text' : color} numberOfLines={1}>
        {title}
      </AppText>
      {hasBadge ? (
        <View style={[styles.badge, {backgroundColor: colors.destructive}]}>
          <AppText variant="tabLabel" weight="bold" color="textOnAccent">
            {failedCount}
          </AppText>
        </View>
      ) : null}
    </Tile>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -6,
    right: -4,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});

export default TabTile;
