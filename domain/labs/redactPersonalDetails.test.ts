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

test.each([
  ['Dear Mrs Patel', { displayName: 'Sam Patel' }, 'Dear Mrs [removed]'],
  ['Sam J Patel', { displayName: 'Sam Patel' }, '[removed]'],
  ["Sam's stool was loose", { displayName: 'Sam' }, "[removed]'s stool was loose"],
  ['Seen by OKAFOR', { doctorName: 'Dr Ada Okafor' }, 'Seen by [removed]'],
  ['Dr Okafor, IBD team', { doctorName: 'Dr Okafor, IBD team' }, 'Dr [removed], IBD team'],
  ['Came with José', { emergencyName: 'Jose (husband)' }, 'Came with [removed]'],
  ['ZOE OBRIEN', { displayName: 'Zoë O’Brien' }, '[removed]'],
  ['Mrs A. White: White cells 7', {}, 'Mrs A. [removed]: White cells 7'],
  ['Ana is ANA negative', {}, '[removed] is ANA negative'],
  ['Mr Low: Hb 98 g/L Low', { displayName: 'Kim Low' }, 'Mr [removed]: Hb 98 g/L Low'],
  ['Ng has B12 430 ng/L', { displayName: 'Li Ng' }, '[removed] has B12 430 ng/L'],
  ['Dr Ward, on Ward 12', { doctorName: 'Dr Ward' }, 'Dr [removed], on Ward 12'],
  ['Mayo noted Mayo score 2', { doctorName: 'Dr Mayo' }, '[removed] noted Mayo score 2'],
])('redacts the name in "%s"', (text, names, expected) => {
  expect(redactPersonalDetails(text, { ...PROFILE, ...names })).toBe(expected);
});

test.each([
  ['IBD is active. Ring the IBD nurse line.', { doctorName: 'IBD nurse line' }],
  ["Crohn's disease of the bowel", { doctorName: "Crohn's and bowel disease clinic" }],
  ['The same sample', { displayName: 'Sam' }],
])('keeps the clinical words in "%s"', (text, names) => {
  expect(redactPersonalDetails(text, { ...PROFILE, ...names })).toBe(text);
});
