import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import AlertCard from '../components/AlertCard';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import Logo from '../components/Logo';
import SwitchRow from '../components/SwitchRow';
import FeatureList from '../components/welcome/FeatureList';
import FeedLink from '../components/welcome/FeedLink';
import {useBottomPadding} from '../hooks/useBottomPadding';
import {ROUTES} from '../navigation/routes';
import {selectWasQuickStartRefused} from '../store/app/appSlice';
import {selectRevocationCode} from '../store/pairing/pairingSlice';
import {setDemoMode} from '../store/settings/setDemoMode';
import {selectIsDemoMode} from '../store/settings/settingsSlice';
import {SPACING} from '../theme';

// The first screen while the phone is unpaired and demo mode is off.
const WelcomeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const marginTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const isDemoMode = useSelector(selectIsDemoMode);
  const revocationCode = useSelector(selectRevocationCode);
  const wasQuickStartRefused = useSelector(selectWasQuickStartRefused);
  const alertName = revocationCode ?? (wasQuickStartRefused ? 'quickStart' : null);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{marginTop}}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      <View style={styles.topSpacer} />
      <View style={styles.logoRow}>
        <Logo size={76} />
        <FeedLink onPress={() => navigation.navigate(ROUTES.unpairedFeed)} />
      </View>
      <AppText variant="title" role="heading">
        {t('app.name')}
      </AppText>
      <AppText color="textSecondary">{t('welcome.explanation')}</AppText>
      {alertName ? (
        <AlertCard
          tone="warning"
          title={t(`welcome.alerts.${alertName}.title`)}
          text={t(`welcome.alerts.${alertName}.text`)}
        />
      ) : (
        <FeatureList />
      )}
      <View style={styles.bottomSpacer} />
      <Button
        label={t(revocationCode ? 'welcome.pairAgain' : 'welcome.scan')}
        icon="qr-code-outline"
        tone="accent"
        onPress={() => navigation.navigate(ROUTES.pairing)}
      />
      <Card style={styles.demoCard}>
        <SwitchRow
          label={t('welcome.demoTitle')}
          value={isDemoMode}
          onChange={value => dispatch(setDemoMode(value))}>
          <AppText variant="cardTitle">{t('welcome.demoTitle')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('welcome.demoText')}
          </AppText>
        </SwitchRow>
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg},
  topSpacer: {flexGrow: 1},
  bottomSpacer: {flexGrow: 4},
  logoRow: {flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between'},
  demoCard: {paddingVertical: SPACING.md},
});

export default WelcomeScreen;
