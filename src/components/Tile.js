import {StyleSheet} from 'react-native';
import {useColors} from '../hooks/useColors';
import {OUTLINE_WIDTH, RADIUS, SPACING} from '../theme';
import Touchable from './Touchable';

// One of a row of equal options; the selected one has a blue outline.
const Tile = ({isSelected, style, ...touchableProps}) => {
  const colors = useColors();
  const colorStyle = isSelected
    ? {backgroundColor: colors.primarySurface, borderColor: colors.focusOutline}
    : {backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised};

  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.tile, colorStyle, style]}
      {...touchableProps}
    />
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
  },
});

export default Tile;
