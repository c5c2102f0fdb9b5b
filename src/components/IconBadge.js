import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {RADIUS, TONES} from '../theme';
import Icon from './Icon';

// An icon on a tinted rounded square, or on a circle with `isRound`.
const IconBadge = ({icon, tone = 'info', size = 44, isRound}) => {
  const colors = useColors();
  const {foreground, background} = TONES[tone];
  const shape = {width: size, height: size, borderRadius: isRound ? RADIUS.full : RADIUS.tile};

  return (
    <View style={[styles.badge, shape, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});

export default IconBadge;
