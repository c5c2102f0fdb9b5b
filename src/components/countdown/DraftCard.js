import {ScrollView, StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {SPACING} from '../../theme';
import {describeColleague} from '../../utils/colleagueNames';
import AppText from '../AppText';
import Card from '../Card';
import ColleagueSummary from '../ColleagueSummary';
import Divider from '../Divider';
import RecipientHeader from './RecipientHeader';

const MAX_SHORT_BODY_LENGTH = 80;

// The recipient and the body. The card shrinks and scrolls, so the buttons below stay visible.
const DraftCard = ({recipient, body}) => {
  useAnnouncement(`${describeColleague(recipient)}: ${body}`);

  if (body.length > MAX_SHORT_BODY_LENGTH) {
    return (
      <Card style={styles.card}>
        <ColleagueSummary colleague={recipient} />
        <Divider />
        <ScrollView alwaysBounceVertical={false}>
          <AppText>{body}</AppText>
        </ScrollView>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <RecipientHeader recipient={recipient} />
        <Divider />
        <AppText variant="heading" weight="regular" isCentered>
          {body}
        </AppText>
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexShrink: 1},
  content: {gap: SPACING.lg, paddingVertical: SPACING.xs},
});

export default DraftCard;
