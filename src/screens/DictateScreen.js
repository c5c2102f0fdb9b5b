import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import EmptyBodyCard from '../components/dictate/EmptyBodyCard';
import IdlePanel from '../components/dictate/IdlePanel';
import NotFoundCard from '../components/dictate/NotFoundCard';
import StatusLine from '../components/dictate/StatusLine';
import TalkButton from '../components/dictate/TalkButton';
import TalkFooter from '../components/dictate/TalkFooter';
import TranscriptCard from '../components/dictate/TranscriptCard';
import DemoBanner from '../components/layout/DemoBanner';
import ScreenLayout from '../components/layout/ScreenLayout';
import {interruptListening} from '../store/dictation/dictationThunks';
import {DRAFT_STATUS} from '../store/draft/draftConstants';
import {selectDraftStatus} from '../store/draft/draftSelectors';
import {selectSender} from '../store/pairing/sender';
import {SPACING} from '../theme';

const PANEL_BY_STATUS = {
  [DRAFT_STATUS.listening]: TranscriptCard,
  [DRAFT_STATUS.resolving]: TranscriptCard,
  [DRAFT_STATUS.selectingRecipient]: TranscriptCard,
  [DRAFT_STATUS.notFound]: NotFoundCard,
  [DRAFT_STATUS.emptyBody]: EmptyBodyCard,
};

// The home screen: a panel that follows the draft, above the talk button.
const DictateScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const userName = useSelector(state => selectSender(state)?.userName);
  const Panel = PANEL_BY_STATUS[useSelector(selectDraftStatus)] ?? IdlePanel;

  // Hands-free listening must not continue behind another tab.
  useEffect(
    () => navigation.addListener('blur', () => dispatch(interruptListening())),
    [dispatch, navigation],
  );

  return (
    <ScreenLayout title={t('app.name')} subtitle={userName ?? t('dictate.demoSubtitle')}>
      <DemoBanner />
      <View style={styles.panel}>
        <Panel />
      </View>
      <View style={styles.controls}>
        <StatusLine />
        <TalkButton />
        <TalkFooter />
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  panel: {flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  controls: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});

export default DictateScreen;
