import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useColors} from '../hooks/useColors';
import {BUTTON_HEIGHT, FONT_FAMILY, OUTLINE_WIDTH, RADIUS, SPACING, TEXT_VARIANTS} from '../theme';

// A text input on a card surface, outlined while it has focus.
const TextField = ({label, isInvalid, style, ...inputProps}) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.focusOutline : colors.border;
  const borderColor = isInvalid ? colors.errorText : validBorderColor;

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.focusOutline}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxFontScale}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        {borderColor, backgroundColor: colors.surface, color: colors.text},
        style,
      ]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    // A multiline input on iOS sets a top padding of its own unless `paddingTop` is given.
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});

export default TextField;
