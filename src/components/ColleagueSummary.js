import {useSelector} from 'react-redux';
import {selectDisplayName} from '../store/directory/directorySelectors';
import {formatJob} from '../utils/colleagueNames';
import AppText from './AppText';
import Avatar from './Avatar';
import Row from './Row';

// A colleague's avatar, name, department and position.
const ColleagueSummary = ({colleague, trailing}) => {
  const name = useSelector(state => selectDisplayName(state, colleague));
  const job = formatJob(colleague);

  return (
    <Row leading={<Avatar id={colleague.id} name={name} />} trailing={trailing}>
      <AppText variant="cardTitle">{name}</AppText>
      {job ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {job}
        </AppText>
      ) : null}
    </Row>
  );
};

export default ColleagueSummary;
