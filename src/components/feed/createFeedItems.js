import {isSameDay} from 'date-fns/isSameDay';
import {formatDay} from '../../i18n/formatDates';

function createHeading({localId, createdAt}, today) {
  const day = formatDay(createdAt, today);
  return {type: 'heading', key: `heading:${localId}`, title: day[0].toUpperCase() + day.slice(1)};
}

/** Returns list items for `messages`, with a heading before the first message of each day. */
export function createFeedItems(messages, today) {
  return messages.flatMap((message, index) => {
    const item = {type: 'message', key: message.localId, message};
    const startsDay = index === 0 || !isSameDay(message.createdAt, messages[index - 1].createdAt);
    return startsDay ? [createHeading(message, today), item] : [item];
  });
}
