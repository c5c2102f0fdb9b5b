import {StyleSheet, View} from 'react-native';
import {formatPortalError} from '../../i18n/formatPortalError';
import {FIXED_AREA_FONT_SCALE, SPACING} from '../../theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import MessageButton from '../MessageButton';
import MessageChips from '../MessageChips';
import Row from '../Row';

// The latest message and its status. For a failed one the reason replaces the preview.
const LatestMessageCard = ({message}) => {
  const {recipientId, recipientName, body, error, serverMessage} = message;
  const lineProps = {numberOfLines: 2, maxFontSizeMultiplier: FIXED_AREA_FONT_SCALE};
  const chips = (
    <View style={styles.chips}>
      <MessageChips message={message} />
    </View>
  );

  return (
    <MessageButton message={message}>
      <Card style={styles.card}>
        <Row leading={<Avatar id={recipientId} name={recipientName} size={36} />} trailing={chips}>
          <AppText variant="secondary" weight="semiBold" {...lineProps}>
            {recipientName}
          </AppText>
          <AppText variant="caption" color={error ? 'errorText' : 'textSecondary'} {...lineProps}>
            {error ? formatPortalError(error, serverMessage) : body}
          </AppText>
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
