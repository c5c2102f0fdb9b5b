import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {reopenMessage, writeToRecipient} from '../../store/draft/editThunks';
import {selectIsOwnMessage, selectMessageRecipient} from '../../store/messages/messageSelectors';
import {MESSAGE_STATUS} from '../../store/messages/messageStatus';
import {deleteMessage, retryMessage} from '../../store/messages/messageThunks';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ResendNote from './ResendNote';

// Everything that can be done with a message in its current status.
const MessageDetailsActions = ({message, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isOwnMessage = useSelector(state => selectIsOwnMessage(state, message));
  const recipient = useSelector(state => selectMessageRecipient(state, message));
  const isFailed = message.status === MESSAGE_STATUS.failed;
  const isCancelled = message.status === MESSAGE_STATUS.cancelled;

  const deleteAndClose = () => {
    dispatch(deleteMessage(message.localId));
    onClose();
  };

  return (
    <>
      {isFailed || isCancelled ? <ResendNote message={message} /> : null}
      {isFailed && isOwnMessage ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          tone="accent"
          onPress={() => dispatch(retryMessage(message.localId))}
        />
      ) : null}
      {isCancelled && isOwnMessage ? (
        <Button
          label={t('message.reopen')}
          icon="create-outline"
          tone="accent"
          onPress={() => dispatch(reopenMessage(message))}
        />
      ) : null}
      {recipient ? (
        <Button
          label={t('message.writeAgain')}
          icon="chatbubble-outline"
          tone="info"
          onPress={() => dispatch(writeToRecipient(message))}
        />
      ) : null}
      <ButtonRow
        buttons={[
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            tone: 'error',
            onPress: deleteAndClose,
          },
          {label: t('common.close'), onPress: onClose},
        ]}
      />
    </>
  );
};

export default MessageDetailsActions;
