import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {stopListening} from '../../store/dictation/dictationThunks';
import {STOP_REASON} from '../../store/draft/draftConstants';
import {
  selectDraft,
  selectIsListening,
  selectIsMicrophoneOpen,
} from '../../store/draft/draftSelectors';
import {cancelDraft} from '../../store/draft/draftThunks';
import {MIN_TOUCH_SIZE} from '../../theme';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';

// Two lines of the hint at this scale fill the footer.
const MAX_HINT_FONT_SCALE = 1.15;

// A hint, or Cancel and Done when hands-free. Its fixed height keeps the talk button in position.
const TalkFooter = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isListening = useSelector(selectIsListening);
  const isHandsFree = useSelector(
    state => selectIsMicrophoneOpen(state) && selectDraft(state).isHandsFree,
  );

  const handsFreeButtons = [
    {label: t('common.cancel'), icon: 'close', onPress: () => dispatch(cancelDraft())},
    {
      label: t('dictate.done'),
      icon: 'checkmark',
      tone: 'accent',
      onPress: () => dispatch(stopListening(STOP_REASON.user)),
    },
  ];

  return (
    <View style={styles.footer}>
      {isHandsFree ? (
        <ButtonRow buttons={handsFreeButtons} isCompact />
      ) : (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}>
          {t(isListening ? 'dictate.holdHint' : 'dictate.privacyHint')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {height: MIN_TOUCH_SIZE, justifyContent: 'center'},
});

export default TalkFooter;
