import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {DRAFT_STATUS} from '../../store/draft/draftConstants';
import {selectDraftStatus} from '../../store/draft/draftSelectors';
import {SPACING} from '../../theme';
import Card from '../Card';
import FontScaleLimit from '../FontScaleLimit';
import LiveRecipient from './LiveRecipient';
import TranscriptText from './TranscriptText';

// The live transcript and the colleague it resolves to, scrolled to the latest words.
const TranscriptCard = () => {
  const scrollViewRef = useRef(null);
  const isAudioFlowing = useSelector(selectDraftStatus) === DRAFT_STATUS.listening;

  return (
    <Card outlineColor={isAudioFlowing ? 'microphoneActive' : 'border'} style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({animated: false})}>
        <FontScaleLimit>
          <TranscriptText />
          <LiveRecipient />
        </FontScaleLimit>
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
  content: {flexGrow: 1, gap: SPACING.md},
});

export default TranscriptCard;
