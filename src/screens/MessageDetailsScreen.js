import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../components/AppText';
import Avatar from '../components/Avatar';
import Card from '../components/Card';
import Divider from '../components/Divider';
import MessageDetailsActions from '../components/feed/MessageDetailsActions';
import MessageStatusRow from '../components/MessageStatusRow';
import Row from '../components/Row';
import SectionHeading from '../components/SectionHeading';
import Sheet from '../components/sheet/Sheet';
import {useCloseScreen} from '../hooks/useCloseScreen';
import {useRetainedSelector} from '../hooks/useRetainedSelector';
import {useToday} from '../hooks/useToday';
import {formatDayAndTime} from '../i18n/formatDates';
import {selectMessageById} from '../store/messages/messageSelectors';

// The sheet with a message's whole body, what was heard, and its actions.
const MessageDetailsScreen = ({route}) => {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const today = useToday();
  const message = useRetainedSelector(state => selectMessageById(state, route.params.localId));

  if (!message) {
    return null;
  }
  const {recipientId, recipientName, recipientDepartment, createdAt, body, transcript} = message;
  return (
    <Sheet onDismiss={closeScreen}>
      <Row leading={<Avatar id={recipientId} name={recipientName} />}>
        <AppText variant="cardTitle" role="heading">
          {recipientName}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {[recipientDepartment, formatDayAndTime(createdAt, today)].filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      <Card>
        <AppText selectable>{body}</AppText>
        <MessageStatusRow message={message} />
        {transcript ? (
          <>
            <Divider />
            <View>
              <SectionHeading title={t('message.transcript')} />
              <AppText variant="secondary" color="textSecondary" selectable>
                {t('common.quotation', {text: transcript})}
              </AppText>
            </View>
          </>
        ) : null}
      </Card>
      <MessageDetailsActions message={message} onClose={closeScreen} />
    </Sheet>
  );
};

export default MessageDetailsScreen;
