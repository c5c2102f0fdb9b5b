import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  COUNTDOWN_SECONDS_OPTIONS,
  countdownSecondsChanged,
  selectCountdownSeconds,
} from '../../store/settings/settingsSlice';
import {RADIUS, SPACING} from '../../theme';
import AppText from '../AppText';
import Tile from '../Tile';

// The choice of the countdown's length.
const CountdownPicker = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedSeconds = useSelector(selectCountdownSeconds);

  return (
    <View style={styles.options}>
      {COUNTDOWN_SECONDS_OPTIONS.map(seconds => (
        <Tile
          key={seconds}
          label={t('settings.seconds', {count: seconds})}
          isSelected={seconds === selectedSeconds}
          onPress={() => dispatch(countdownSecondsChanged(seconds))}
          style={styles.option}>
          <AppText
            variant="secondary"
            weight="medium"
            color={seconds === selectedSeconds ? 'text' : 'textSecondary'}>
            {t('settings.secondsShort', {seconds})}
          </AppText>
        </Tile>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  options: {flexDirection: 'row', gap: SPACING.sm},
  option: {borderRadius: RADIUS.tile},
});

export default CountdownPicker;
