import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useColors} from '../../hooks/useColors';
import {RADIUS, SPACING} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

// The red tile that a swipe uncovers.
const DeleteIndicator = ({swipeProgress}) => {
  const {t} = useTranslation();
  const colors = useColors();
  // At rest the tile would show around the card's rounded corners.
  const opacityStyle = useAnimatedStyle(() => ({opacity: Math.min(1, swipeProgress.get())}));

  return (
    <Animated.View aria-hidden style={[styles.area, opacityStyle]}>
      <View style={[styles.tile, {backgroundColor: colors.destructive}]}>
        <Icon name="trash" size={22} color="textOnAccent" />
        <AppText variant="tabLabel" color="textOnAccent">
          {t('common.delete')}
        </AppText>
      </View>
    </Animated.View>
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
