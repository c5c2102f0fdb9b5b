import {Pressable, StyleSheet} from 'react-native';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY} from '../theme';

// The base of every control: a role, a VoiceOver label, a minimum size and press feedback.
const Touchable = ({label, isDisabled = false, style, ...pressableProps}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});

export default Touchable;
