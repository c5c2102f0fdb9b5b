import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../hooks/useColors';
import {BUTTON_HEIGHT, FIXED_AREA_FONT_SCALE, RADIUS, SPACING, TONES} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// A pill button in one of the theme's tones.
const Button = ({
  label,
  icon,
  tone = 'neutral',
  isCompact,
  isLoading,
  isDisabled,
  onPress,
  style,
}) => {
  const colors = useColors();
  const {foreground, background} = TONES[tone];

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isLoading ? <ActivityIndicator color={colors[foreground]} /> : null}
      {icon && !isLoading ? <Icon name={icon} color={foreground} /> : null}
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        weight="semiBold"
        color={foreground}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  regular: {minHeight: BUTTON_HEIGHT},
  label: {flexShrink: 1},
});

export default Button;
