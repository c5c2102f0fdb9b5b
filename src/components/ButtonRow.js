import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import Button from './Button';

// Buttons side by side, given as their props. They stack when large text no longer fits.
const ButtonRow = ({buttons, isCompact}) => (
  <View style={styles.row}>
    {buttons.map(buttonProps => (
      <Button
        key={buttonProps.label}
        {...buttonProps}
        isCompact={isCompact}
        style={styles.button}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  button: {flexGrow: 1, minWidth: '47%', paddingHorizontal: SPACING.xs},
});

export default ButtonRow;
