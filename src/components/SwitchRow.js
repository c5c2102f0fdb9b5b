import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import Row from './Row';
import Touchable from './Touchable';

// A switch whose touch target is the whole row; `children` are its visible text.
const SwitchRow = ({label, value, onChange, children}) => {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={value} trackColor={{false: colors.border, true: colors.primary}} />
    </View>
  );

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Row trailing={indicator}>{children}</Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  indicator: {pointerEvents: 'none'},
});

export default SwitchRow;
