import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {formatPortalError} from '../../i18n/formatPortalError';
import {selectDirectory} from '../../store/directory/directorySlice';
import {selectIsDemoMode} from '../../store/settings/settingsSlice';
import AppText from '../AppText';

function describeRefresh({refreshStatus, refreshError}, t) {
  switch (refreshStatus) {
    case 'loading':
      return {text: t('settings.directory.loading'), color: 'textSecondary'};
    case 'succeeded':
      return {text: t('settings.directory.succeeded'), color: 'successText'};
    case 'failed':
      return {
        text: formatPortalError(refreshError.code, refreshError.serverMessage),
        color: 'errorText',
      };
    default:
      return {text: null};
  }
}

// The progress or the result of the latest directory refresh.
const RefreshResult = () => {
  const {t} = useTranslation();
  const directory = useSelector(selectDirectory);
  const isDemoMode = useSelector(selectIsDemoMode);
  const {text, color} = isDemoMode
    ? {text: t('settings.directory.unavailableInDemo'), color: 'textSecondary'}
    : describeRefresh(directory, t);
  useAnnouncement(text);

  return text ? (
    <AppText variant="caption" color={color}>
      {text}
    </AppText>
  ) : null;
};

export default RefreshResult;
