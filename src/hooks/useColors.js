import {useColorScheme} from 'react-native';
import {COLOR_SCHEMES} from '../theme';

/** The colour tokens of the system's current appearance. */
export function useColors() {
  return useColorScheme() === 'dark' ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
}
