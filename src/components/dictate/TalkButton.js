import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {moderateVerticalScale} from 'react-native-size-matters';
import {useSelector} from 'react-redux';
import {useColors} from '../../hooks/useColors';
import {useHoldGesture} from '../../hooks/useHoldGesture';
import {useInputLevel} from '../../hooks/useInputLevel';
import {DRAFT_STATUS} from '../../store/draft/draftConstants';
import {selectDraftStatus, selectIsMicrophoneOpen} from '../../store/draft/draftSelectors';
import {RADIUS, TRANSITION_DURATION_MS} from '../../theme';
import Icon from '../Icon';
import LevelRing from './LevelRing';

// 135 on a screen 844 high, and 93 on one 667 high, where the panel above needs the space.
const BUTTON_SIZE = Math.round(moderateVerticalScale(96, 1.7));
const PRESSED_SCALE = 0.92;
const MAX_RING_SCALE = 1.56;
const RINGS = [
  {scaleRange: [1.24, MAX_RING_SCALE], opacity: 0.14},
  {scaleRange: [1, 1.38], opacity: 0.2},
  {scaleRange: [1, 1.22], opacity: 0.3},
];

// The hold-to-talk button. It shrinks on touch-down and turns orange once audio flows.
const TalkButton = () => {
  const {t} = useTranslation();
  const colors = useColors();
  const gestureProps = useHoldGesture();
  const status = useSelector(selectDraftStatus);
  const isMicrophoneOpen = useSelector(selectIsMicrophoneOpen);
  const isAudioFlowing = status === DRAFT_STATUS.listening;
  const level = useInputLevel(isAudioFlowing);
  const color = isAudioFlowing ? colors.microphoneActive : colors.primary;

  const scale = status === DRAFT_STATUS.startingRecognition ? PRESSED_SCALE : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: withTiming(scale, {duration: TRANSITION_DURATION_MS})}],
  }));

  return (
    <Animated.View style={[styles.area, scaleStyle]}>
      {RINGS.map(ring => (
        <LevelRing key={ring.opacity} {...ring} level={level} size={BUTTON_SIZE} color={color} />
      ))}
      <View
        accessible
        role="button"
        aria-label={t('dictate.talkButton')}
        // VoiceOver would read the hint into the open microphone.
        accessibilityHint={isMicrophoneOpen ? undefined : t('dictate.talkButtonHint')}
        style={[styles.button, {backgroundColor: color}]}
        {...gestureProps}>
        <Icon name="mic" size={BUTTON_SIZE * 0.42} color="textOnAccent" />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  area: {height: BUTTON_SIZE * MAX_RING_SCALE, alignItems: 'center', justifyContent: 'center'},
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});

export default TalkButton;
