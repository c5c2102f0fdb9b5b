import {formatTime} from '../../i18n/formatDates';
import {MESSAGE_STATUS} from '../../store/messages/messageStatus';
import {FIXED_AREA_FONT_SCALE} from '../../theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import MessageButton from '../MessageButton';
import MessageStatusRow from '../MessageStatusRow';
import Row from '../Row';
import FailureActions from './FailureActions';

// A message in the feed.
const MessageCard = ({message}) => {
  const {recipientId, recipientName, recipientDepartment, body, createdAt, status} = message;
  const time = (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
      {formatTime(createdAt)}
    </AppText>
  );

  return (
    <Card>
      <MessageButton message={message}>
        <Row isTopAligned leading={<Avatar id={recipientId} name={recipientName} size={40} />}>
          <Row trailing={time}>
            <AppText variant="cardTitle">{recipientName}</AppText>
            {recipientDepartment ? (
              <AppText variant="caption" color="textSecondary">
                {recipientDepartment}
              </AppText>
            ) : null}
          </Row>
          <AppText variant="secondary" numberOfLines={2}>
            {body}
          </AppText>
          <MessageStatusRow message={message} />
        </Row>
      </MessageButton>
      {status === MESSAGE_STATUS.failed ? <FailureActions message={message} /> : null}
    </Card>
  );
};

export default MessageCard;
