import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {version} from '../../package.json';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Divider from '../components/Divider';
import Icon from '../components/Icon';
import ScreenLayout from '../components/layout/ScreenLayout';
import ActionRow from '../components/settings/ActionRow';
import CountdownPicker from '../components/settings/CountdownPicker';
import PortalDetails from '../components/settings/PortalDetails';
import SettingsSection from '../components/settings/SettingsSection';
import SwitchRow from '../components/SwitchRow';
import {ROUTES} from '../navigation/routes';
import {selectActivePairing} from '../store/pairing/pairingSlice';
import {setDemoMode} from '../store/settings/setDemoMode';
import {selectIsDemoMode} from '../store/settings/settingsSlice';
import {SPACING} from '../theme';

// The portal, the countdown's length, demo mode and unpairing.
const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const pairing = useSelector(selectActivePairing);
  const isDemoMode = useSelector(selectIsDemoMode);

  return (
    <ScreenLayout title={t('tabs.settings')} subtitle={t('app.version', {version})}>
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsSection title={t('settings.portal')}>
          {pairing ? (
            <PortalDetails pairing={pairing} />
          ) : (
            <ActionRow
              title={t('settings.pair')}
              titleColor="primaryText"
              subtitle={t('settings.pairText')}
              trailing={<Icon name="qr-code-outline" color="primaryText" />}
              onPress={() => navigation.navigate(ROUTES.pairing)}
            />
          )}
        </SettingsSection>

        <SettingsSection title={t('settings.sending')}>
          <AppText>{t('settings.countdown')}</AppText>
          <CountdownPicker />
        </SettingsSection>

        <SettingsSection title={t('settings.application')}>
          <ActionRow
            title={t('quickStart.title')}
            subtitle={t('settings.quickStartText')}
            trailing={<Icon name="chevron-forward" color="textSecondary" />}
            onPress={() => navigation.navigate(ROUTES.quickStartHelp)}
          />
          <Divider />
          <SwitchRow
            label={t('settings.demoMode')}
            value={isDemoMode}
            onChange={value => dispatch(setDemoMode(value))}>
            <AppText>{t('settings.demoMode')}</AppText>
          </SwitchRow>
        </SettingsSection>

        {pairing ? (
          <Button
            label={t('settings.unpair')}
            tone="error"
            onPress={() => navigation.navigate(ROUTES.unpair)}
          />
        ) : null}
      </ScrollView>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, padding: SPACING.lg},
});

export default SettingsScreen;
