import { removePhoneNumbers } from './removePhoneNumbers';

test.each([
  'Call 0800 123 4567.',
  'Samaritans are on 116 123',
  'Text HOME to 85258',
  'Try +1 (800) 273-8255',
  '988 is open all night',
  'Call 999 or 112.',
  'Dial 999/112.',
  'NHS 111 can advise.',
  'The emergency number is 112.',
  'If your haemoglobin is low, call 111.',
  'Samaritans are on 116-123',
  'Results are on 020 7946 0123.',
  'The clinic is on 273-8255.',
  'Ring 13 11 14.',
  'Appelez le 01.45.39.40.00',
])('the phone number in "%s" is removed', text => {
  expect(removePhoneNumbers(text)).not.toMatch(/\d/);
});

test.each([
  'Try 4-7-8 breathing.',
  'Haemoglobin of 112 is a little low.',
  'Yours is 111.',
  '112 is slightly low.',
  'The usual range is 115-165.',
  'Sodium is normally 135-145 mmol/L.',
  'Most labs quote 135-145.',
  'Haemoglobin 112 (115-165)',
  'Haemoglobin 112 (115–165)',
  'Haematocrit is usually 0.37-0.47.',
  'Vitamin B12 197-771',
  'Platelets 450000',
  'Calprotectin was 999.',
  'It was 112. 115 is the lower limit.',
  'Call your team if calprotectin is above 250.',
  'Contact your nurse about a haemoglobin of 112.',
  'Call your team if your fever reaches 100.4.',
  'Aim for 1500-2000 ml.',
  'You logged pain on 2026-03-01.',
  'Call your team if it lasts 24 hours.',
])('the figures in "%s" are kept', text => {
  expect(removePhoneNumbers(text)).toBe(text);
});
