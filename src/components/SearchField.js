import {useTranslation} from 'react-i18next';
import {FIXED_AREA_FONT_SCALE} from '../theme';
import TextField from './TextField';

// The input that searches colleagues. Autocorrection is off because it rewrites surnames.
const SearchField = inputProps => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      {...inputProps}
    />
  );
};

export default SearchField;
