import { redactPersonalDetails } from './redactPersonalDetails';

const PROFILE = {
  displayName: 'Ana White',
  doctorName: '',
  emergencyName: 'Iron',
  doctorPhone: '020 7946 0123',
  emergencyPhone: '',
};

test.each([
  ['Dear Ana White,', 'Dear [removed],'],
  ['WHITE, ANA', '[removed]'],
  ['Name: A N Other  CRP 24 mg/L', 'Name: [removed]  CRP 24 mg/L'],
  ['DOB 04/07/1990  NHS No: 943 476 5919', 'DOB [removed]  NHS No: [removed]'],
  ['Ring (020) 7946-0123 or ibd@clinic.test', 'Ring ([removed] or [removed]'],
])('redacts "%s"', (text, expected) => {
  expect(redactPersonalDetails(text, PROFILE)).toBe(expected);
});

test.each([
  'White cell count 7.1',
  'Iron 9 umol/L',
  'Test name: Ferritin',
  'Patient tolerated it well',
])('keeps "%s"', text => {
  expect(redactPersonalDetails(text, PROFILE)).toBe(text);
});
