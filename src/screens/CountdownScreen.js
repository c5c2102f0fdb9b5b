import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import CountdownStatus from '../components/countdown/CountdownStatus';
import DraftCard from '../components/countdown/DraftCard';
import FontScaleLimit from '../components/FontScaleLimit';
import DemoBanner from '../components/layout/DemoBanner';
import {useBottomPadding} from '../hooks/useBottomPadding';
import {useMountGuard} from '../hooks/useMountGuard';
import {useRetainedSelector} from '../hooks/useRetainedSelector';
import {PAUSE_REASON} from '../store/draft/draftConstants';
import {selectDraft, selectIsAwaitingSend} from '../store/draft/draftSelectors';
import {countdownPaused} from '../store/draft/draftSlice';
import {cancelCountdown, sendDraft} from '../store/draft/draftThunks';
import {editDraft} from '../store/draft/editThunks';
import {SPACING} from '../theme';

function selectStoredDraft(state) {
  return selectIsAwaitingSend(state) ? selectDraft(state) : null;
}

// The last check before a message is sent.
const CountdownScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const draft = useRetainedSelector(selectStoredDraft);
  const sendMessage = useMountGuard(() => dispatch(sendDraft()));
  const cancelMessage = () => dispatch(cancelCountdown());

  // A swipe back never sends: its start pauses the countdown, and its completion cancels.
  useEffect(
    () =>
      navigation.addListener('gestureStart', () => dispatch(countdownPaused(PAUSE_REASON.user))),
    [dispatch, navigation],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(cancelCountdown())),
    [dispatch, navigation],
  );

  if (!draft) {
    return null;
  }
  return (
    <View
      style={[styles.screen, {paddingTop, paddingBottom}]}
      collapsable={false}
      onAccessibilityEscape={cancelMessage}>
      <DemoBanner />
      <View style={styles.content}>
        <FontScaleLimit>
          <DraftCard recipient={draft.recipient} body={draft.body} />
          <CountdownStatus draft={draft} />
        </FontScaleLimit>
        <Button label={t('countdown.sendNow')} icon="send" tone="accent" onPress={sendMessage} />
        <ButtonRow
          buttons={[
            {label: t('countdown.cancel'), icon: 'close', tone: 'error', onPress: cancelMessage},
            {label: t('common.edit'), icon: 'create-outline', onPress: () => dispatch(editDraft())},
          ]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
});

export default CountdownScreen;
