import {useNavigation} from '@react-navigation/native';

/** Returns a function that goes back, and does nothing once the screen is already closing. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
