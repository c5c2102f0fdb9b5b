import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useToday} from '../../hooks/useToday';
import {SPACING} from '../../theme';
import SectionHeading from '../SectionHeading';
import {createFeedItems} from './createFeedItems';
import SwipeableMessage from './SwipeableMessage';

// By default FlashList holds its visible rows in position, which hides a new message above them.
const SCROLL_ANCHORING = {disabled: true};

function renderItem({item}) {
  return item.type === 'heading' ? (
    <SectionHeading title={item.title} style={styles.heading} />
  ) : (
    <SwipeableMessage message={item.message} />
  );
}

// Messages under day headings.
const MessageList = ({messages}) => {
  const today = useToday();
  const items = useMemo(() => createFeedItems(messages, today), [messages, today]);

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.md},
  heading: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
});

export default MessageList;
