import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {verticalScale} from 'react-native-size-matters';
import Svg, {Circle} from 'react-native-svg';
import {useColors} from '../../hooks/useColors';

const RING_SIZE = Math.round(verticalScale(136));
const STROKE_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const ONE_SECOND_CONFIG = {duration: 1000, easing: Easing.linear};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Displays the store's countdown around `children`. The end of its animation triggers nothing.
const CountdownRing = ({isRunning, remainingSeconds, totalSeconds, children}) => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    if (!isRunning) {
      remainingFraction.set(1);
    } else if (isMotionReduced) {
      remainingFraction.set(remainingSeconds / totalSeconds);
    } else {
      remainingFraction.set(withTiming((remainingSeconds - 1) / totalSeconds, ONE_SECOND_CONFIG));
    }
  }, [isMotionReduced, isRunning, remainingFraction, remainingSeconds, totalSeconds]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));

  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceRaised} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={isRunning ? colors.focusOutline : colors.border}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center'},
  // An SVG circle starts at three o'clock.
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default CountdownRing;
