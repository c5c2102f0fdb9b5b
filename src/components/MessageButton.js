import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {formatTime} from '../i18n/formatDates';
import {formatPortalError} from '../i18n/formatPortalError';
import {ROUTES} from '../navigation/routes';
import {deleteMessage} from '../store/messages/messageThunks';
import Touchable from './Touchable';

// Opens a message's details. For VoiceOver it is one element with a delete action.
const MessageButton = ({message, children}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {localId} = message;
  const labelParts = [
    message.recipientName,
    message.recipientDepartment,
    t(`message.status.${message.status}`),
    message.error && formatPortalError(message.error, message.serverMessage),
    message.demo && t('demo.badge'),
    formatTime(message.createdAt),
    message.body,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
      onAccessibilityAction={() => dispatch(deleteMessage(localId))}
      onPress={() => navigation.navigate(ROUTES.messageDetails, {localId})}>
      {children}
    </Touchable>
  );
};

export default MessageButton;
