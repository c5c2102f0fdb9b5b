import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {RADIUS, SPACING} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

// The red tile that a swipe uncovers.
const DeleteIndicator = () => {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View aria-hidden style={styles.area}>
      <View style={[styles.tile, {backgroundColor: colors.destructive}]}>
        <Icon name="trash" size={22} color="textOnAccent" />
        <AppText variant="tabLabel" color="textOnAccent">
          {t('common.delete')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {width: 100, paddingRight: SPACING.lg},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});

export default DeleteIndicator;
