import {StyleSheet, View} from 'react-native';
import {AVATAR_COLORS, RADIUS} from '../theme';
import {getInitials} from '../utils/colleagueNames';
import AppText from './AppText';

function getAvatarColor(id) {
  const hash = Array.from(id).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

// A person's initials on a colour derived from their id.
const Avatar = ({id, name, size = 44}) => (
  <View
    aria-hidden
    style={[styles.circle, {width: size, height: size, backgroundColor: getAvatarColor(id)}]}>
    <AppText
      weight="semiBold"
      color="textOnAccent"
      allowFontScaling={false}
      style={{fontSize: size * 0.38, lineHeight: size / 2}}>
      {getInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full},
});

export default Avatar;
