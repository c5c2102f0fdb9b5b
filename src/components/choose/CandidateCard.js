import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useToday} from '../../hooks/useToday';
import {formatDay} from '../../i18n/formatDates';
import {SPACING} from '../../theme';
import {describeColleague, formatFullName} from '../../utils/colleagueNames';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Chip from '../Chip';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

// One of several matching colleagues, with everything that tells them apart.
const CandidateCard = ({candidate: {colleague, lastMessagedAt}, onSelect}) => {
  const {t} = useTranslation();
  const today = useToday();
  const name = formatFullName(colleague);
  const recencyText =
    lastMessagedAt && t('choose.lastMessaged', {day: formatDay(lastMessagedAt, today)});
  const label = [describeColleague(colleague), recencyText].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={() => onSelect(colleague)}>
      <Card>
        <Row
          leading={<Avatar id={colleague.id} name={name} />}
          trailing={<Icon name="chevron-forward" color="textSecondary" />}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="secondary" color={colleague.department ? 'text' : 'textSecondary'}>
            {colleague.department ?? t('choose.departmentMissing')}
          </AppText>
          {colleague.position ? (
            <AppText variant="secondary" color="textSecondary">
              {colleague.position}
            </AppText>
          ) : null}
          {recencyText ? (
            <Chip label={recencyText} icon="time-outline" tone="info" style={styles.chip} />
          ) : null}
        </Row>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start', marginTop: SPACING.xs},
});

export default CandidateCard;
