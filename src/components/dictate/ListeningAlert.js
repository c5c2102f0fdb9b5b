import {useTranslation} from 'react-i18next';
import {SPEECH_ERROR} from '../../services/speechError';
import {ABORT_REASON} from '../../store/draft/draftConstants';
import AlertCard from '../AlertCard';
import OpenSettingsButton from '../OpenSettingsButton';

const TONE_BY_REASON = {
  [ABORT_REASON.holdTooShort]: 'info',
  [ABORT_REASON.nothingHeard]: 'info',
  [ABORT_REASON.permissionsGranted]: 'success',
  [SPEECH_ERROR.interrupted]: 'info',
};

const REASONS_FIXED_IN_SETTINGS = [
  ABORT_REASON.microphoneDenied,
  ABORT_REASON.speechDenied,
  SPEECH_ERROR.onDeviceUnavailable,
  SPEECH_ERROR.permissionDenied,
];

// Explains why the latest hold produced no draft.
const ListeningAlert = ({reason}) => {
  const {t} = useTranslation();
  return (
    <AlertCard
      tone={TONE_BY_REASON[reason]}
      title={t(`dictate.alerts.${reason}.title`)}
      text={t(`dictate.alerts.${reason}.text`)}>
      {REASONS_FIXED_IN_SETTINGS.includes(reason) ? <OpenSettingsButton /> : null}
    </AlertCard>
  );
};

export default ListeningAlert;
