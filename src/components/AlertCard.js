import {useAnnouncement} from '../hooks/useAnnouncement';
import {TONES} from '../theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

const ICON_BY_TONE = {
  error: 'alert-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
};

// Says what happened and announces it; `children` offer the next step.
const AlertCard = ({tone = 'error', title, text, children}) => {
  useAnnouncement(`${title}. ${text}`);

  return (
    <Card>
      <Row
        isTopAligned
        leading={<Icon name={ICON_BY_TONE[tone]} size={24} color={TONES[tone].foreground} />}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {text}
        </AppText>
      </Row>
      {children}
    </Card>
  );
};

export default AlertCard;
