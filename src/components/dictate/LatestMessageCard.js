import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import FontScaleLimit from '../FontScaleLimit';
import MessageButton from '../MessageButton';
import MessageChips from '../MessageChips';
import MessageStatusRow from '../MessageStatusRow';
import Row from '../Row';

// The latest message and its status. For a failed one the reason replaces the preview.
const LatestMessageCard = ({message}) => {
  const {recipientId, recipientName, body, error} = message;
  const chips = (
    <View style={styles.chips}>
      <MessageChips message={message} />
    </View>
  );

  return (
    <MessageButton message={message}>
      <FontScaleLimit>
        <Card style={styles.card}>
          <Row
            leading={<Avatar id={recipientId} name={recipientName} size={36} />}
            trailing={error ? null : chips}>
            <AppText
              variant="secondary"
              weight="semiBold"

              numberOfLines={error ? 1 : 2}>
              {recipientName}
            </AppText>
            {error ? (
              <MessageStatusRow message={message} reasonLineCount={1} />
            ) : (
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {body}
              </AppText>
            )}
          </Row>
        </Card>
      </FontScaleLimit>
    </MessageButton>
  );
};

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
  chips: {alignItems: 'flex-end', gap: SPACING.xs},
});

export default LatestMessageCard;
