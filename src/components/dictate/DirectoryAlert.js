import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {formatPortalError} from '../../i18n/formatPortalError';
import {selectDirectory} from '../../store/directory/directorySlice';
import {refreshDirectory} from '../../store/directory/directoryThunks';
import AlertCard from '../AlertCard';
import Button from '../Button';

// Offers to download the directory when the phone is paired but has none.
const DirectoryAlert = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {refreshStatus, refreshError} = useSelector(selectDirectory);
  const text = refreshError
    ? formatPortalError(refreshError.code, refreshError.serverMessage)
    : t('dictate.directoryMissing.text');

  return (
    <AlertCard tone="warning" title={t('dictate.directoryMissing.title')} text={text}>
      <Button
        label={t('dictate.directoryMissing.load')}
        icon="refresh"
        tone="accent"
        isCompact
        isLoading={refreshStatus === 'loading'}
        onPress={() => dispatch(refreshDirectory())}
      />
    </AlertCard>
  );
};

export default DirectoryAlert;
