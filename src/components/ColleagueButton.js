import {describeColleague} from '../utils/colleagueNames';
import ColleagueSummary from './ColleagueSummary';
import Icon from './Icon';
import Touchable from './Touchable';

// A list row that selects a colleague.
const ColleagueButton = ({colleague, onSelect}) => (
  <Touchable label={describeColleague(colleague)} onPress={() => onSelect(colleague)}>
    <ColleagueSummary
      colleague={colleague}
      trailing={<Icon name="chevron-forward" color="textSecondary" />}
    />
  </Touchable>
);

export default ColleagueButton;
