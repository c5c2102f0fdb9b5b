import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMountGuard} from '../../hooks/useMountGuard';
import {selectIsScreenReaderEnabled} from '../../store/app/appSlice';
import {DRAFT_STATUS} from '../../store/draft/draftConstants';
import {startCountdown} from '../../store/draft/draftThunks';
import {selectCountdownSeconds} from '../../store/settings/settingsSlice';
import {SPACING} from '../../theme';
import AppText from '../AppText';
import Chip from '../Chip';
import Icon from '../Icon';
import Touchable from '../Touchable';
import CountdownRing from './CountdownRing';

// The ring with the seconds or, when paused, with Continue and the reason.
const CountdownStatus = ({draft: {status, remainingSeconds, pauseReason}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const totalSeconds = useSelector(selectCountdownSeconds);
  // With VoiceOver the countdown never runs, so there is nothing to continue.
  const canContinue = !useSelector(selectIsScreenReaderEnabled);
  const continueCountdown = useMountGuard(() => dispatch(startCountdown()));
  const pauseText = pauseReason && t(`countdown.pauseReasons.${pauseReason}`);
  useAnnouncement(pauseText);

  if (status === DRAFT_STATUS.countdown) {
    return (
      <View style={styles.area}>
        <CountdownRing isRunning remainingSeconds={remainingSeconds} totalSeconds={totalSeconds}>
          <AppText variant="countdownDigit">{remainingSeconds}</AppText>
        </CountdownRing>
        <AppText variant="secondary" isCentered color="textSecondary">
          {t('countdown.remaining', {count: remainingSeconds})}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.area}>
      {canContinue ? (
        <Touchable label={t('countdown.continue')} onPress={continueCountdown}>
          <CountdownRing isRunning={false}>
            <Icon name="play" size={40} color="primaryText" />
            <AppText
              variant="secondary"
              isCentered
              weight="semiBold"
              color="primaryText"
              allowFontScaling={false}>
              {t('countdown.continue')}
            </AppText>
          </CountdownRing>
        </Touchable>
      ) : null}
      <Chip label={t('countdown.paused')} icon="pause" tone="warning" />
      <AppText variant="secondary" isCentered>
        {pauseText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
});

export default CountdownStatus;
