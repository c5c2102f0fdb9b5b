import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Button from '../components/Button';
import CandidateCard from '../components/choose/CandidateCard';
import ChoiceHeader from '../components/choose/ChoiceHeader';
import FilterableCandidateList from '../components/choose/FilterableCandidateList';
import Sheet from '../components/sheet/Sheet';
import {useMountGuard} from '../hooks/useMountGuard';
import {useRetainedSelector} from '../hooks/useRetainedSelector';
import {DRAFT_STATUS} from '../store/draft/draftConstants';
import {selectDraft, selectDraftStatus} from '../store/draft/draftSelectors';
import {cancelDraft, chooseCandidate} from '../store/draft/draftThunks';

const MAX_SHORT_LIST_LENGTH = 4;

function selectAmbiguousDraft(state) {
  return selectDraftStatus(state) === DRAFT_STATUS.selectingRecipient ? selectDraft(state) : null;
}

// The sheet that asks which of several matching colleagues was meant.
const ChooseColleagueScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const draft = useRetainedSelector(selectAmbiguousDraft);
  const chooseColleague = useMountGuard(colleague => dispatch(chooseCandidate(colleague)));

  const dismissSheet = () => {
    // After a choice the sheet is only fading out, and the draft belongs to Countdown.
    if (navigation.isFocused()) {
      dispatch(cancelDraft());
    }
  };

  if (!draft) {
    return null;
  }
  const isLongList = draft.candidates.length > MAX_SHORT_LIST_LENGTH;
  return (
    <Sheet isFullHeight={isLongList} onDismiss={dismissSheet}>
      <ChoiceHeader body={draft.body} />
      {isLongList ? (
        <FilterableCandidateList candidates={draft.candidates} onSelect={chooseColleague} />
      ) : (
        draft.candidates.map(candidate => (
          <CandidateCard
            key={candidate.colleague.id}
            candidate={candidate}
            onSelect={chooseColleague}
          />
        ))
      )}
      <Button label={t('common.cancel')} onPress={dismissSheet} />
    </Sheet>
  );
};

export default ChooseColleagueScreen;
