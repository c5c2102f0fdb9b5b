import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {PARSE_OUTCOME} from '../../parsing';
import {selectParsedTranscript} from '../../store/draft/draftSelectors';
import AppText from '../AppText';
import ColleagueSummary from '../ColleagueSummary';
import Divider from '../Divider';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import Row from '../Row';

const ICON_BY_OUTCOME = {
  [PARSE_OUTCOME.matched]: {name: 'checkmark-circle', color: 'successText'},
  [PARSE_OUTCOME.unconfirmed]: {name: 'help-circle', color: 'warningText'},
};

// Whom the transcript resolves to so far.
const LiveRecipient = () => {
  const {t} = useTranslation();
  const {outcome, candidates} = useSelector(selectParsedTranscript);

  if (outcome === PARSE_OUTCOME.notFound) {
    return null;
  }
  return (
    <>
      <Divider />
      {outcome === PARSE_OUTCOME.ambiguous ? (
        <Row leading={<IconBadge icon="people" isRound />}>
          <AppText variant="cardTitle">
            {t('dictate.matchCount', {count: candidates.length})}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('dictate.matchCountHint')}
          </AppText>
        </Row>
      ) : (
        <ColleagueSummary
          colleague={candidates[0]}
          trailing={<Icon {...ICON_BY_OUTCOME[outcome]} size={24} />}
        />
      )}
    </>
  );
};

export default LiveRecipient;
