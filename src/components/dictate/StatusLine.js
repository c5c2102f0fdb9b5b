import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {DRAFT_STATUS} from '../../store/draft/draftConstants';
import {selectDraftStatus} from '../../store/draft/draftSelectors';
import {selectLatestMessage} from '../../store/messages/messageSelectors';
import {MESSAGE_STATUS} from '../../store/messages/messageStatus';
import {FIXED_AREA_FONT_SCALE} from '../../theme';
import AppText from '../AppText';

const STATUS_KEY_BY_DRAFT_STATUS = {
  [DRAFT_STATUS.startingRecognition]: 'starting',
  [DRAFT_STATUS.listening]: 'listening',
  [DRAFT_STATUS.resolving]: 'resolving',
  [DRAFT_STATUS.selectingRecipient]: 'resolving',
  [DRAFT_STATUS.countdown]: 'countdown',
};

function selectStatusKey(state) {
  const isSending = selectLatestMessage(state)?.status === MESSAGE_STATUS.sending;
  return STATUS_KEY_BY_DRAFT_STATUS[selectDraftStatus(state)] ?? (isSending ? 'sending' : 'idle');
}

// The line above the talk button.
const StatusLine = () => {
  const {t} = useTranslation();
  const statusKey = useSelector(selectStatusKey);

  return (
    <AppText
      weight="semiBold"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
      {t(`dictate.status.${statusKey}`)}
    </AppText>
  );
};

export default StatusLine;
