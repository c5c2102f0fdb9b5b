import {StyleSheet, View} from 'react-native';
import Logo from '../components/Logo';

// Continues the native launch screen until the stored state decides the first screen.
const LaunchScreen = () => (
  <View style={styles.screen}>
    <Logo size={76} />
  </View>
);

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default LaunchScreen;
