import {useContext} from 'react';
import {StyleSheet, Text} from 'react-native';
import {FontScaleLimitContext} from '../context/FontScaleLimitContext';
import {useColors} from '../hooks/useColors';
import {FONT_FAMILY, TEXT_VARIANTS} from '../theme';

// Text in one of the theme's variants; `color` is the name of a colour token.
const AppText = ({variant = 'body', weight, color = 'text', isCentered, style, ...textProps}) => {
  const colors = useColors();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const {fontSize, lineHeight, maxFontScale, weight: defaultWeight} = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILY[weight ?? defaultWeight];

  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, fontScaleLimit)}
      style={[
        {fontFamily, fontSize, lineHeight, color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});

export default AppText;
