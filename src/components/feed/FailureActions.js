import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsOwnMessage} from '../../store/messages/messageSelectors';
import {deleteMessage, retryMessage} from '../../store/messages/messageThunks';
import ButtonRow from '../ButtonRow';
import Divider from '../Divider';
import ResendNote from './ResendNote';

// Retry and Delete under a failed message. One from another pairing has no Retry.
const FailureActions = ({message}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isOwnMessage = useSelector(state => selectIsOwnMessage(state, message));

  const retryButton = {
    label: t('common.retry'),
    icon: 'refresh',
    tone: 'accent',
    onPress: () => dispatch(retryMessage(message.localId)),
  };
  const deleteButton = {
    label: t('common.delete'),
    onPress: () => dispatch(deleteMessage(message.localId)),
  };

  return (
    <>
      <Divider />
      <ResendNote message={message} />
      <ButtonRow buttons={isOwnMessage ? [retryButton, deleteButton] : [deleteButton]} isCompact />
    </>
  );
};

export default FailureActions;
