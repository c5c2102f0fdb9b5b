import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';

// A horizontal rule inside a card.
const Divider = () => {
  const colors = useColors();
  return <View style={[styles.line, {backgroundColor: colors.border}]} />;
};

const styles = StyleSheet.create({
  line: {alignSelf: 'stretch', height: 1},
});

export default Divider;
