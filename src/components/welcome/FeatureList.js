import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import Row from '../Row';

const FEATURES = [
  {name: 'dictation', icon: 'mic'},
  {name: 'countdown', icon: 'timer'},
  {name: 'privacy', icon: 'lock-closed'},
];

// The three things that a new user needs to know.
const FeatureList = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.list}>
      {FEATURES.map(({name, icon}) => (
        <Row key={name} leading={<IconBadge icon={icon} />}>
          <AppText variant="cardTitle">{t(`welcome.features.${name}.title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`welcome.features.${name}.text`)}
          </AppText>
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {gap: SPACING.lg, marginTop: SPACING.sm},
});

export default FeatureList;
