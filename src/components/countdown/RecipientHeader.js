import {StyleSheet, View} from 'react-native';
import {moderateVerticalScale} from 'react-native-size-matters';
import {useSelector} from 'react-redux';
import {selectDisplayName} from '../../store/directory/directorySelectors';
import {SPACING} from '../../theme';
import {formatJob} from '../../utils/colleagueNames';
import AppText from '../AppText';
import Avatar from '../Avatar';

// 75 on a screen 844 high, and 46 on one 667 high.
const AVATAR_SIZE = Math.round(moderateVerticalScale(48, 2.3));

// The recipient, large and centred.
const RecipientHeader = ({recipient}) => {
  const name = useSelector(state => selectDisplayName(state, recipient));
  const job = formatJob(recipient);

  return (
    <View accessible style={styles.header}>
      <Avatar id={recipient.id} name={name} size={AVATAR_SIZE} />
      <AppText variant="heading" isCentered style={styles.name}>
        {name}
      </AppText>
      {job ? (
        <AppText variant="secondary" color="textSecondary" isCentered numberOfLines={2}>
          {job}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: SPACING.xs},
  name: {alignSelf: 'stretch', marginTop: SPACING.sm},
});

export default RecipientHeader;
