import {getFormCases} from './inflection';

test.each([
  ['павел', 'firstName', 'male', 'павлу', ['dative']],
  ['лев', 'firstName', 'male', 'льва', ['genitive', 'accusative']],
  ['сережа', 'firstName', 'male', 'сережей', ['instrumental']],
  ['любовь', 'firstName', 'female', 'любови', ['genitive', 'dative']],
  ['альфия', 'firstName', 'female', 'альфие', ['dative']],
  ['гузель', 'firstName', 'female', 'гузели', ['genitive', 'dative']],
  ['кравец', 'lastName', 'male', 'кравцу', ['dative']],
  ['швец', 'lastName', 'male', 'швецу', ['dative']],
  ['заяц', 'lastName', 'male', 'зайцу', ['dative']],
  ['осадчий', 'lastName', 'male', 'осадчему', ['dative']],
  ['шевчук', 'lastName', 'male', 'шевчуку', ['dative']],
  ['шевчук', 'lastName', 'female', 'шевчуку', []],
  ['шевчук', 'lastName', 'unknown', 'шевчуку', ['dative']],
  ['ильич', 'middleName', 'male', 'ильичом', ['instrumental']],
])('%s (%s, %s) is spelled %s in %j', (text, part, gender, spokenText, expectedCases) => {
  expect(getFormCases({text, part}, gender, spokenText)).toEqual(expectedCases);
});
