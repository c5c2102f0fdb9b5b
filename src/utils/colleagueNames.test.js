import {formatFullName, getInitials} from './colleagueNames';

test.each([
  ['Иван Петров', 'ИП'],
  ['Сергей Павлович Иванов', 'СИ'],
  ['Анна Смирнова (Козлова)', 'АС'],
  ['ivan  petrov', 'IP'],
  ['Петров', 'П'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('a full name skips its empty parts', () => {
  expect(formatFullName({firstName: '', middleName: null, lastName: 'Петров'})).toBe('Петров');
});
