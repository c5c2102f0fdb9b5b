import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import Button from './Button';

// Opens the app's page in the system Settings.
const OpenSettingsButton = () => {
  const {t} = useTranslation();
  const {systemSettings} = useServices();

  return (
    <Button
      label={t('common.openSettings')}
      tone="accent"
      isCompact
      onPress={() => systemSettings.openAppSettings()}
    />
  );
};

export default OpenSettingsButton;
