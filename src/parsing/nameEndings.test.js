import {getEndingReadings} from './nameEndings';

test.each([
  ['сидорову', 'lastName', 'male', ['dative']],
  ['сидорову', 'lastName', 'female', ['accusative']],
  ['вишневского', 'lastName', 'male', ['genitive', 'accusative']],
  ['акопяном', 'lastName', 'male', ['instrumental']],
  ['киму', 'lastName', 'male', ['dative']],
  ['олеговне', 'middleName', 'female', ['dative']],
])('%s can be a %s, %s, in %j', (text, part, gender, cases) => {
  expect(getEndingReadings(text)).toContainEqual({part, gender, cases, isReliable: true});
});

test.each(['новой', 'вину', 'привет'])('%s has no reading as a name', text => {
  expect(getEndingReadings(text)).toEqual([]);
});
