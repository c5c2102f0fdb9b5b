import {useTranslation} from 'react-i18next';
import Chip from './Chip';

const CHIP_BY_STATUS = {
  sending: {icon: 'time-outline', tone: 'info'},
  sent: {icon: 'checkmark', tone: 'success'},
  failed: {icon: 'alert-circle', tone: 'error'},
  cancelled: {icon: 'close', tone: 'muted'},
};

// A message's status chip and, for a demo message, its badge. The parent lays them out.
const MessageChips = ({message: {status, demo}}) => {
  const {t} = useTranslation();
  return (
    <>
      <Chip label={t(`message.status.${status}`)} {...CHIP_BY_STATUS[status]} />
      {demo ? <Chip label={t('demo.badge')} tone="warning" /> : null}
    </>
  );
};

export default MessageChips;
