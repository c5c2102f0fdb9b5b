import {ScrollView, StyleSheet, View} from 'react-native';
import {verticalScale} from 'react-native-size-matters';
import {useSelector} from 'react-redux';
import {selectDisplayName} from '../../store/directory/directorySelectors';
import {SPACING} from '../../theme';
import {formatJob} from '../../utils/colleagueNames';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import Divider from '../Divider';

const AVATAR_SIZE = Math.round(verticalScale(61));
// A longer body is set as a paragraph, which is quicker to read than large centred lines.
const MAX_HEADLINE_LENGTH = 100;

// The recipient and the body. The card shrinks and scrolls, so the buttons below stay visible.
const DraftCard = ({recipient, body}) => {
  const name = useSelector(state => selectDisplayName(state, recipient));
  const job = formatJob(recipient);
  const isHeadline = body.length <= MAX_HEADLINE_LENGTH;

  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View accessible style={styles.recipient}>
          <Avatar id={recipient.id} name={name} size={AVATAR_SIZE} />
          <AppText variant="heading" isCentered style={styles.name}>
            {name}
          </AppText>
          {job ? (
            <AppText variant="secondary" color="textSecondary" isCentered>
              {job}
            </AppText>
          ) : null}
        </View>
        <Divider />
        <AppText variant={isHeadline ? 'heading' : 'body'} weight="regular" isCentered={isHeadline}>
          {body}
        </AppText>
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexShrink: 1, paddingHorizontal: 0},
  content: {gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  recipient: {alignItems: 'center', gap: SPACING.xs},
  name: {alignSelf: 'stretch', marginTop: SPACING.sm},
});

export default DraftCard;
