import {StyleSheet, View} from 'react-native';
import {FIXED_AREA_FONT_SCALE, SPACING} from '../../theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import MessageButton from '../MessageButton';
import MessageChips from '../MessageChips';
import MessageStatusRow from '../MessageStatusRow';
import Row from '../Row';

const LINE_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: FIXED_AREA_FONT_SCALE};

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
      <Card style={styles.card}>
        <Row
          leading={<Avatar id={recipientId} name={recipientName} size={36} />}
          trailing={error ? null : chips}>
          <AppText
            variant="secondary"
            weight="semiBold"
            {...LINE_PROPS}
            numberOfLines={error ? 1 : 2}>
            {recipientName}
          </AppText>
          {error ? (
            <MessageStatusRow message={message} reasonProps={LINE_PROPS} />
          ) : (
            <AppText variant="caption" color="textSecondary" {...LINE_PROPS}>
              {body}
            </AppText>
          )}
        </Row>
      </Card>
    </MessageButton>
  );
};

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
  chips: {alignItems: 'flex-end', gap: SPACING.xs},
});

export default LatestMessageCard;
