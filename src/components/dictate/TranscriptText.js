import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectParsedTranscript, selectTranscript} from '../../store/draft/draftSelectors';
import AppText from '../AppText';

// The transcript in three colours: the command, the recipient's name and the body.
const TranscriptText = () => {
  const {t} = useTranslation();
  const transcript = useSelector(selectTranscript);
  const {nameRange, bodyStart} = useSelector(selectParsedTranscript);
  const {start, end} = nameRange ?? {start: bodyStart, end: bodyStart};

  if (transcript === '') {
    return (
      <AppText variant="heading" weight="regular" color="textSecondary">
        {t('dictate.transcriptPlaceholder')}
      </AppText>
    );
  }
  return (
    <AppText
      testID="transcript"
      variant="transcript"
      color="textSecondary"
      style={styles.transcript}>
      {transcript.slice(0, start)}
      <AppText variant="transcript" color="primaryText">
        {transcript.slice(start, end)}
      </AppText>
      {transcript.slice(end, bodyStart)}
      <AppText variant="transcript">{transcript.slice(bodyStart)}</AppText>
    </AppText>
  );
};

const styles = StyleSheet.create({
  transcript: {flexGrow: 1},
});

export default TranscriptText;
