import {StyleSheet, View} from 'react-native';
import {formatPortalError} from '../i18n/formatPortalError';
import {SPACING} from '../theme';
import AppText from './AppText';
import MessageChips from './MessageChips';

// A message's chips, followed by the reason if it failed.
const MessageStatusRow = ({message, reasonLineCount}) => (
  <View style={styles.row}>
    <MessageChips message={message} />
    {message.error ? (
      <AppText
        variant="caption"
        color="textSecondary"
        style={styles.reason}
        numberOfLines={reasonLineCount}>
        {formatPortalError(message.error, message.serverMessage)}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  reason: {flexShrink: 1},
});

export default MessageStatusRow;
