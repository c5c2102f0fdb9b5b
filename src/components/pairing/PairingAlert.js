import {useTranslation} from 'react-i18next';
import AlertCard from '../AlertCard';
import Button from '../Button';

// An error of the Pairing screen; `name` is a key under `pairing.errors` in the catalogue.
const PairingAlert = ({name, serverMessage, onRetry, children}) => {
  const {t} = useTranslation();
  return (
    <AlertCard
      title={t(`pairing.errors.${name}.title`)}
      text={serverMessage ?? t(`pairing.errors.${name}.text`)}>
      {onRetry ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          tone="accent"
          isCompact
          onPress={onRetry}
        />
      ) : null}
      {children}
    </AlertCard>
  );
};

export default PairingAlert;
