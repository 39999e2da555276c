import { normalizeSimPhoneNumber, validateIccid, validateSimPhoneNumber } from './sim';

test.each([
  ['+44 (0) 7700 900-123', '+447700900123'],
  ['(555) 010.0123', '5550100123'],
])('normalises the phone number %s', (text, expected) => {
  expect(normalizeSimPhoneNumber(text)).toBe(expected);
});

test.each([
  ['', null],
  ['+882 3600 1234 5678', null],
  ['1234', 'sim_phone_number'],
  ['+1234567890123456', 'sim_phone_number'],
  ['07700900123&body=x', 'sim_phone_number'],
])('validates the phone number "%s"', (text, expected) => {
  expect(validateSimPhoneNumber(text)).toBe(expected);
});

test.each([
  ['', null],
  ['8944 1000 3012 3456 789F', null],
  ['89441000301234567', 'sim_iccid'],
  ['8944100030123456X89', 'sim_iccid'],
])('validates the ICCID "%s"', (text, expected) => {
  expect(validateIccid(text)).toBe(expected);
});
