import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {FIXED_AREA_FONT_SCALE} from '../../theme';
import AppText from '../AppText';

// The question, above the body that is about to be sent.
const ChoiceHeader = ({body}) => {
  const {t} = useTranslation();
  useAnnouncement(t('choose.title'));

  return (
    <View>
      <AppText variant="heading" role="heading">
        {t('choose.title')}
      </AppText>
      {body ? (
        <AppText
          variant="secondary"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
          {t('common.quotation', {text: body})}
        </AppText>
      ) : null}
    </View>
  );
};

export default ChoiceHeader;
