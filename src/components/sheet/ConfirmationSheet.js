import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {SPACING} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from './Sheet';

// Asks before an action that deletes something.
const ConfirmationSheet = ({translationKey, onConfirm}) => {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <Sheet onDismiss={closeScreen}>
      <AppText variant="heading" role="heading">
        {t(`${translationKey}.title`)}
      </AppText>
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {t(`${translationKey}.text`)}
      </AppText>
      <Button label={t(`${translationKey}.confirm`)} tone="destructive" onPress={onConfirm} />
      <Button label={t('common.cancel')} onPress={closeScreen} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  text: {marginBottom: SPACING.sm},
});

export default ConfirmationSheet;
