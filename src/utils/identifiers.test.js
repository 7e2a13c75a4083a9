import ibanVectors from '../../server/tests/vectors/iban.json';
import phoneVectors from '../../server/tests/vectors/phone.json';
import { formatPhone, normalizeIban, normalizePhone } from './identifiers';

test.each(ibanVectors.cases)('IBAN: $note', ({ input, expected }) => {
  expect(normalizeIban(input)).toBe(expected);
});

test.each(phoneVectors.cases)('phone: $note', ({ input, expected }) => {
  expect(normalizePhone(input)).toBe(expected);
});

test('a phone number is shown in national form', () => {
  expect(formatPhone('+905550001122')).toBe('0555 000 11 22');
});
