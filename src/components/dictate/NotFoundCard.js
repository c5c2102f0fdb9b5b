import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {selectDraft} from '../../store/draft/draftSelectors';
import {chooseCandidate} from '../../store/draft/draftThunks';
import AppText from '../AppText';
import ColleagueButton from '../ColleagueButton';
import Divider from '../Divider';
import IncompleteDraftCard from './IncompleteDraftCard';

// What was heard, and the colleagues with similar names.
const NotFoundCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {transcript, candidates} = useSelector(selectDraft);
  const title = t('dictate.notFound.title');
  useAnnouncement(title);

  return (
    <IncompleteDraftCard title={title}>
      <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
        {t('common.quotation', {text: transcript})}
      </AppText>
      {candidates.length > 0 ? (
        <>
          <Divider />
          <AppText variant="caption" color="textSecondary">
            {t('dictate.notFound.suggestions')}
          </AppText>
        </>
      ) : null}
      {candidates.map(({colleague}) => (
        <ColleagueButton
          key={colleague.id}
          colleague={colleague}
          onSelect={() => dispatch(chooseCandidate(colleague))}
        />
      ))}
    </IncompleteDraftCard>
  );
};

export default NotFoundCard;
