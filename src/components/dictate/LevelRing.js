import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {RADIUS} from '../../theme';

// A disc behind the talk button. It grows through `scaleRange` as `level` goes from 0 to 1.
const LevelRing = ({level, scaleRange, opacity, size, color}) => {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(level.get(), [0, 1], scaleRange)}],
  }));

  return (
    <Animated.View
      style={[
        styles.ring,
        {width: size, height: size, backgroundColor: color, opacity},
        scaleStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ring: {position: 'absolute', borderRadius: RADIUS.full},
});

export default LevelRing;
