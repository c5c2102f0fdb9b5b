import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import AppText from './AppText';

// The content of a colleague list that a query has left empty.
const NoSearchResults = () => {
  const {t} = useTranslation();
  return (
    <AppText variant="secondary" color="textSecondary" isCentered style={styles.text}>
      {t('search.noResults')}
    </AppText>
  );
};

const styles = StyleSheet.create({
  text: {padding: SPACING.xl},
});

export default NoSearchResults;
