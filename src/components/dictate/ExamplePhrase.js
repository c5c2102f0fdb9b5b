import {Trans} from 'react-i18next';
import AppText from '../AppText';

// A phrase from the catalogue with its <name> part highlighted.
const ExamplePhrase = ({translationKey, variant}) => (
  <AppText variant={variant} weight="medium" color="textSecondary">
    <Trans
      i18nKey={translationKey}
      components={{name: <AppText variant={variant} weight="medium" color="primaryText" />}}
    />
  </AppText>
);

export default ExamplePhrase;
