import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectHasDirectory} from '../../store/directory/directorySelectors';
import {selectDraft} from '../../store/draft/draftSelectors';
import {selectLatestMessage} from '../../store/messages/messageSelectors';
import {SPACING} from '../../theme';
import DirectoryAlert from './DirectoryAlert';
import ExampleCard from './ExampleCard';
import LatestMessageCard from './LatestMessageCard';
import ListeningAlert from './ListeningAlert';

// Between dictations: any alerts or else the example, above the latest message.
const IdlePanel = () => {
  const abortReason = useSelector(state => selectDraft(state).abortReason);
  const hasDirectory = useSelector(selectHasDirectory);
  const latestMessage = useSelector(selectLatestMessage);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {hasDirectory ? null : <DirectoryAlert />}
        {abortReason ? <ListeningAlert reason={abortReason} /> : null}
        {hasDirectory && !abortReason ? <ExampleCard /> : null}
      </ScrollView>
      {latestMessage ? <LatestMessageCard message={latestMessage} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md},
});

export default IdlePanel;
