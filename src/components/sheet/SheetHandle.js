import {StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/useColors';
import {RADIUS, SPACING} from '../../theme';

// The drag indicator at the top of a sheet.
const SheetHandle = () => {
  const colors = useColors();
  return (
    <View style={styles.area}>
      <View style={[styles.indicator, {backgroundColor: colors.border}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  area: {alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.lg},
  indicator: {width: 38, height: 5, borderRadius: RADIUS.full},
});

export default SheetHandle;
