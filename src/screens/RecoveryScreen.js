import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState';

// Replaces the app after a failure; `reason` is a key under `recovery` in the catalogue.
const RecoveryScreen = ({reason, onRetry}) => {
  const {t} = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t(`recovery.${reason}.title`)}
        text={t(`recovery.${reason}.text`)}
        action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry}}
      />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default RecoveryScreen;
