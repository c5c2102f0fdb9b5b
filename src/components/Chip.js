import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {FIXED_AREA_FONT_SCALE, RADIUS, SPACING, TONES} from '../theme';
import AppText from './AppText';
import Icon from './Icon';

// A small pill with a word and an optional icon.
const Chip = ({label, icon, tone, style}) => {
  const colors = useColors();
  const {foreground, background} = TONES[tone];

  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}, style]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <AppText
        variant="caption"
        weight="semiBold"
        color={foreground}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
  label: {flexShrink: 1},
});

export default Chip;
