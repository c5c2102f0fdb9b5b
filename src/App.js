import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import AppContent from './AppContent';
import {ServicesContext} from './context/ServicesContext';
import {useColors} from './hooks/useColors';
import i18n from './i18n';
import {createAppStore} from './store/createAppStore';

// The providers. The entry point supplies the device: its `services` and its safe-area context.
const App = ({services}) => {
  const [store] = useState(() => createAppStore(services));
  const colors = useColors();
  const barStyle = useColorScheme() === 'dark' ? 'light-content' : 'dark-content';

  return (
    <GestureHandlerRootView style={[styles.root, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={barStyle} />
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <AppContent />
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default App;
