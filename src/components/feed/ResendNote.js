import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsOwnMessage} from '../../store/messages/messageSelectors';
import AppText from '../AppText';

// What the user needs to know before sending an undelivered message again.
const ResendNote = ({message}) => {
  const {t} = useTranslation();
  const isOwnMessage = useSelector(state => selectIsOwnMessage(state, message));

  if (isOwnMessage && !message.mayHaveArrived) {
    return null;
  }
  return (
    <AppText variant="caption" color={isOwnMessage ? 'warningText' : 'textSecondary'}>
      {t(isOwnMessage ? 'message.mayHaveArrived' : 'message.otherPairing')}
    </AppText>
  );
};

export default ResendNote;
