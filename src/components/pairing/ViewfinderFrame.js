import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../hooks/useColors';

const CORNERS_PATH =
  'M2 23V12A10 10 0 0 1 12 2H23 M77 2H88A10 10 0 0 1 98 12V23 ' +
  'M98 77V88A10 10 0 0 1 88 98H77 M23 98H12A10 10 0 0 1 2 88V77';

// The four corners that show where to aim the camera. They shrink when space is short.
const ViewfinderFrame = () => {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          stroke={colors.textOnAccent}
          strokeWidth={2}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {width: 252, height: 252, flexShrink: 1},
});

export default ViewfinderFrame;
