import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

// The way to the feed while there is no tab bar.
const FeedLink = ({onPress}) => {
  const {t} = useTranslation();
  return (
    <Touchable label={t('tabs.feed')} onPress={onPress} style={styles.link}>
      <Icon name="chatbubbles-outline" color="primaryText" />
      <AppText color="primaryText">{t('tabs.feed')}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});

export default FeedLink;
