import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectLatestMessage} from '../../store/messages/messageSelectors';
import {selectIsDemoMode} from '../../store/settings/settingsSlice';
import {SPACING} from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import FontScaleLimit from '../FontScaleLimit';
import ExamplePhrase from './ExamplePhrase';

// Shows what to say. A demo with no message yet has room for more examples.
const ExampleCard = () => {
  const {t} = useTranslation();
  const isNewDemo = useSelector(state => selectIsDemoMode(state) && !selectLatestMessage(state));

  return (
    <FontScaleLimit>
      <Card style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {t('dictate.exampleCaption')}
        </AppText>
        <ExamplePhrase translationKey="dictate.example" variant="heading" />
        {isNewDemo ? (
          <>
            <ExamplePhrase translationKey="dictate.demoExamples.singleMatch" variant="secondary" />
            <ExamplePhrase translationKey="dictate.demoExamples.namesakes" variant="secondary" />
          </>
        ) : null}
      </Card>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: SPACING.sm},
});

export default ExampleCard;
