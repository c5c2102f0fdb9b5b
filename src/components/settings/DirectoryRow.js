import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useColors} from '../../hooks/useColors';
import {useToday} from '../../hooks/useToday';
import {formatDayAndTime} from '../../i18n/formatDates';
import {selectDirectory} from '../../store/directory/directorySlice';
import {refreshDirectory} from '../../store/directory/directoryThunks';
import {selectIsDemoMode} from '../../store/settings/settingsSlice';
import Icon from '../Icon';
import ActionRow from './ActionRow';

// Refresh colleagues, with the size and the time of the cached directory.
const DirectoryRow = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const colors = useColors();
  const today = useToday();
  const isDemoMode = useSelector(selectIsDemoMode);
  const {cache, refreshStatus} = useSelector(selectDirectory);
  const activeCount = useMemo(() => cache?.colleagues.filter(({active}) => active).length, [cache]);
  const summary = cache
    ? t('settings.directory.summary', {
        count: activeCount,
        time: formatDayAndTime(cache.fetchedAt, today),
      })
    : t('dictate.directoryMissing.title');

  return (
    <ActionRow
      title={t('settings.directory.refresh')}
      titleColor="primaryText"
      subtitle={summary}
      trailing={
        refreshStatus === 'loading' ? (
          <ActivityIndicator color={colors.primaryText} />
        ) : (
          <Icon name="refresh" color="primaryText" />
        )
      }
      isDisabled={isDemoMode}
      onPress={() => dispatch(refreshDirectory())}
    />
  );
};

export default DirectoryRow;
