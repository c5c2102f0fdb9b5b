// Hermes has no Intl.PluralRules, which i18next needs for the three Russian plural forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import catalogue from './ru.json';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'ru',
  fallbackLng: false,
  resources: {ru: {translation: catalogue}},
  // Text components do not interpret markup, so values need no HTML escaping.
  interpolation: {escapeValue: false},
});

export default i18n;
