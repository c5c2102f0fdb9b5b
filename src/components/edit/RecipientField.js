import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme';
import {describeColleague} from '../../utils/colleagueNames';
import AppText from '../AppText';
import Card from '../Card';
import ColleagueSummary from '../ColleagueSummary';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import Row from '../Row';
import Touchable from '../Touchable';

// The chosen recipient, or a prompt to choose one. A press opens the search.
const RecipientField = ({recipient, onPress}) => {
  const {t} = useTranslation();
  const searchIcon = <Icon name="search" color="primaryText" />;
  const label = recipient
    ? t('edit.changeRecipient', {name: describeColleague(recipient)})
    : t('edit.chooseRecipient');

  return (
    <Touchable label={label} onPress={onPress}>
      <Card style={styles.card}>
        {recipient ? (
          <ColleagueSummary colleague={recipient} trailing={searchIcon} />
        ) : (
          <Row leading={<IconBadge icon="person-add" isRound />} trailing={searchIcon}>
            <AppText weight="medium" color="primaryText">
              {label}
            </AppText>
          </Row>
        )}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.xs, paddingVertical: SPACING.sm},
});

export default RecipientField;
