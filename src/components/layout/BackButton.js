import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

// The header's back chevron.
const BackButton = ({isDisabled, onPress}) => {
  const {t} = useTranslation();
  return (
    <Touchable
      label={t('common.back')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <Icon name="chevron-back" size={26} color="primaryText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', marginHorizontal: -SPACING.sm},
});

export default BackButton;
