import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';

// A column of `children` that takes the width left by the `leading` and `trailing` elements.
const Row = ({leading, trailing, isTopAligned, children}) => (
  <View style={[styles.row, isTopAligned && styles.topAligned]}>
    {leading}
    <View style={styles.content}>{children}</View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  topAligned: {alignItems: 'flex-start'},
  content: {flex: 1, gap: 2},
});

export default Row;
