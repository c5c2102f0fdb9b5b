import {createLatestSelector} from '../createLatestSelector';
import {selectRecentRecipients} from '../messages/messageSelectors';
import {selectActiveColleaguesById} from './directorySelectors';

// The limit of `contextualStrings` in Apple's speech recogniser.
const MAX_SUGGESTION_COUNT = 100;

/** Up to 100 colleagues, recent recipients first. */
export const selectSuggestedColleagues = createLatestSelector(
  [selectRecentRecipients, selectActiveColleaguesById],
  (recentRecipients, colleaguesById) => {
    const colleagues = new Set(recentRecipients.slice(0, MAX_SUGGESTION_COUNT));
    for (const colleague of colleaguesById.values()) {
      if (colleagues.size === MAX_SUGGESTION_COUNT) {
        break;
      }
      colleagues.add(colleague);
    }
    return [...colleagues];
  },
);
