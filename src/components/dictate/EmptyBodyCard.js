import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectDraft} from '../../store/draft/draftSelectors';
import AppText from '../AppText';
import ColleagueSummary from '../ColleagueSummary';
import IncompleteDraftCard from './IncompleteDraftCard';

// A recipient was named, but no text followed.
const EmptyBodyCard = () => {
  const {t} = useTranslation();
  const {recipient} = useSelector(selectDraft);

  return (
    <IncompleteDraftCard title={t('dictate.emptyBody.title')}>
      <ColleagueSummary colleague={recipient} />
      <AppText variant="secondary" color="textSecondary">
        {t('dictate.emptyBody.text')}
      </AppText>
    </IncompleteDraftCard>
  );
};

export default EmptyBodyCard;
