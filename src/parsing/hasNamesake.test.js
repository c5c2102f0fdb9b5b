import {createColleague, createInactiveColleague, createTestIndex} from './__fixtures__/directory';
import {hasNamesake} from './hasNamesake';

const COLLEAGUE = createColleague('Пётр Иванов Ильич');

test.each([
  ['another patronymic', 'Пётр Иванов Юрьевич', true],
  ['capitals and е for ё', 'ПЕТР ИВАНОВ', true],
  ['swapped fields', 'Иванов Пётр', true],
  ['Latin letters', 'Petr Ivanov', true],
  ['another first name', 'Олег Иванов', false],
  ['a double surname', 'Пётр Иванов-Орлов', false],
  ['an inactive account', createInactiveColleague('Пётр Иванов'), false],
])('decides whether a colleague with %s is a namesake', (_, otherColleague, expected) => {
  expect(hasNamesake(COLLEAGUE, createTestIndex([COLLEAGUE, otherColleague]))).toBe(expected);
});

test('a colleague with no name has no namesake', () => {
  const colleagues = ['1', '2'].map(id => createColleague({id, firstName: '', lastName: ''}));

  expect(hasNamesake(colleagues[0], createTestIndex(colleagues))).toBe(false);
});
