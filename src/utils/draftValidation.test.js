import {getValidationError} from './draftValidation';

const RECIPIENT = {id: '1'};

test.each([
  ['1000 letters', 'я'.repeat(1000), null],
  ['1000 letters between spaces', ` ${'я'.repeat(1000)}\n`, null],
  ['1000 emoji', '🙂'.repeat(1000), null],
  ['1001 letters', 'я'.repeat(1001), 'bodyTooLong'],
  ['only white space', ' \n\t', 'bodyEmpty'],
])('validates a body of %s', (description, body, expectedError) => {
  expect(getValidationError({recipient: RECIPIENT, body})).toBe(expectedError);
});

test('requires a recipient', () => {
  expect(getValidationError({recipient: null, body: 'привет'})).toBe('recipientMissing');
});
