import {MAX_HINT_COUNT} from '../../services/speechLimits';
import {createLatestSelector} from '../createLatestSelector';
import {selectRecentRecipients} from '../messages/messageSelectors';
import {selectActiveColleaguesById} from './directorySelectors';

/** As many colleagues as the recogniser takes hints for, recent recipients first. */
export const selectSuggestedColleagues = createLatestSelector(
  [selectRecentRecipients, selectActiveColleaguesById],
  (recentRecipients, colleaguesById) => {
    const colleagues = new Set(recentRecipients.slice(0, MAX_HINT_COUNT));
    for (const colleague of colleaguesById.values()) {
      if (colleagues.size === MAX_HINT_COUNT) {
        break;
      }
      colleagues.add(colleague);
    }
    return [...colleagues];
  },
);
