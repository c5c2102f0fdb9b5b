import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useColors} from '../../hooks/useColors';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';

// The two steps of pairing, with a spinner at the current `step`.
const PairingProgress = ({step}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const isConnecting = step === 'connecting';
  const spinner = <ActivityIndicator color={colors.primaryText} />;
  useAnnouncement(t(`pairing.steps.${step}`));

  return (
    <Card>
      <Row leading={isConnecting ? spinner : <Icon name="checkmark-circle" color="successText" />}>
        <AppText weight="medium">{t('pairing.steps.connecting')}</AppText>
      </Row>
      <Row leading={isConnecting ? <Icon name="ellipse-outline" color="textSecondary" /> : spinner}>
        <AppText weight="medium" color={isConnecting ? 'textSecondary' : 'text'}>
          {t('pairing.steps.loadingColleagues')}
        </AppText>
      </Row>
    </Card>
  );
};

export default PairingProgress;
