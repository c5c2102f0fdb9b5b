import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsConnected} from '../../store/app/appSlice';
import {selectIsDemoMode} from '../../store/settings/settingsSlice';
import Chip from '../Chip';

// The header's network status. Demo mode uses no network, so it shows none.
const ConnectionChip = () => {
  const {t} = useTranslation();
  const isConnected = useSelector(selectIsConnected);
  const isDemoMode = useSelector(selectIsDemoMode);

  if (isDemoMode) {
    return null;
  }
  return isConnected ? (
    <Chip label={t('connection.online')} icon="ellipse" tone="info" />
  ) : (
    <Chip label={t('connection.offline')} icon="cloud-offline" tone="error" />
  );
};

export default ConnectionChip;
