import {StyleSheet} from 'react-native';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

// A settings row that runs an action or opens a screen.
const ActionRow = ({title, titleColor, subtitle, trailing, isDisabled, onPress}) => (
  <Touchable
    label={`${title}, ${subtitle}`}
    isDisabled={isDisabled}
    onPress={onPress}
    style={styles.row}>
    <Row trailing={trailing}>
      <AppText color={titleColor}>{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {subtitle}
      </AppText>
    </Row>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
});

export default ActionRow;
