import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {RADIUS} from '../../theme';

// The rounded surface of a sheet.
const SheetBackground = ({style}) => {
  const colors = useColors();
  return <View style={[style, styles.surface, {backgroundColor: colors.barBackground}]} />;
};

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
});

export default SheetBackground;
