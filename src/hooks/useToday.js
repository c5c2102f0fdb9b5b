import {startOfToday} from 'date-fns/startOfToday';
import {useSelector} from 'react-redux';

/**
 * The start of the current day, in milliseconds. It is read again on every store update,
 * including a return to the foreground, so «сегодня» does not stay on screen the next morning.
 */
export function useToday() {
  return useSelector(() => startOfToday().getTime());
}
