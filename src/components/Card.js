import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {OUTLINE_WIDTH, RADIUS, SPACING} from '../theme';

// A bordered surface; `outlineColor` is the name of a colour token that highlights it.
const Card = ({outlineColor, style, ...viewProps}) => {
  const colors = useColors();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors[outlineColor ?? 'border'],
  };

  return (
    <View
      style={[styles.card, outlineColor && styles.outlined, colorStyle, style]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card},
  outlined: {borderWidth: OUTLINE_WIDTH},
});

export default Card;
