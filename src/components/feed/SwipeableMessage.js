import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useDispatch} from 'react-redux';
import {deleteMessage} from '../../store/messages/messageThunks';
import {SPACING} from '../../theme';
import DeleteIndicator from './DeleteIndicator';
import MessageCard from './MessageCard';

const DELETE_DISTANCE = 90;

function renderDeleteIndicator(swipeProgress) {
  return <DeleteIndicator swipeProgress={swipeProgress} />;
}

// A feed row that a swipe to the left deletes.
const SwipeableMessage = ({message}) => {
  const dispatch = useDispatch();

  return (
    <Swipeable
      // FlashList recycles rows; the key keeps one message's swipe from passing to another.
      key={message.localId}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderDeleteIndicator}
      onSwipeableWillOpen={() => dispatch(deleteMessage(message.localId))}
      containerStyle={styles.row}
      childrenContainerStyle={styles.content}>
      <MessageCard message={message} />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: {marginBottom: SPACING.md},
  content: {paddingHorizontal: SPACING.lg},
});

export default memo(SwipeableMessage);
