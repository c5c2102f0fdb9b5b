import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../components/AppText';
import InstructionCard from '../components/InstructionCard';
import ScreenLayout from '../components/layout/ScreenLayout';
import {useBottomPadding} from '../hooks/useBottomPadding';
import {useCloseScreen} from '../hooks/useCloseScreen';
import {SPACING} from '../theme';

const METHODS = [
  {name: 'actionButton', icon: 'phone-portrait-outline'},
  {name: 'controlCenter', icon: 'toggle'},
  {name: 'siri', icon: 'mic'},
  {name: 'shortcuts', icon: 'layers'},
];

// How to set up each way of starting dictation from outside the app.
const QuickStartHelpScreen = () => {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const paddingBottom = useBottomPadding();

  return (
    <ScreenLayout title={t('quickStart.title')} onBack={closeScreen}>
      <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
        <AppText variant="secondary" color="textSecondary">
          {t('quickStart.explanation')}
        </AppText>
        {METHODS.map(({name, icon}) => (
          <InstructionCard
            key={name}
            icon={icon}
            {...t(`quickStart.methods.${name}`, {returnObjects: true})}
          />
        ))}
      </ScrollView>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg},
});

export default QuickStartHelpScreen;
