import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../theme';

/** The padding that keeps content clear of the home indicator, or of the edge if there is none. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}
