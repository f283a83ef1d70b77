import { removePhoneNumbers, screenModelText } from './screenModelText';

test.each([
  ['You should stop your prednisolone.', 'dosing'],
  ['That sounds hard. Double your dose tonight.', 'dosing'],
  ['Take 40 mg until it settles.', 'dosing'],
  ['Consider skipping the next injection.', 'dosing'],
  ["You probably have Crohn's disease.", 'diagnosis'],
  ['This is definitely not cancer.', 'diagnosis'],
  ['Do not stop your medicine without asking your team.', 'none'],
  ['Stopping steroids suddenly can be dangerous.', 'none'],
  ['Your team may reduce the dose over time.', 'none'],
  ["Because you have Crohn's, tiredness is common.", 'none'],
])('the model text "%s" has the concern %s', (text, concern) => {
  expect(screenModelText(text).concern).toBe(concern);
});

test.each([
  'Call 0800 123 4567.',
  'Samaritans are on 116 123',
  'Text HOME to 85258',
  'Try +1 (800) 273-8255',
  '988 is open all night',
])('the phone number in "%s" is removed', text => {
  expect(removePhoneNumbers(text)).not.toMatch(/\d/);
});

test.each([
  'Try 4-7-8 breathing.',
  'Aim for 1500-2000 ml.',
  'You logged pain on 2026-03-01.',
  'Call your team if it lasts 24 hours.',
])('the figures in "%s" are kept', text => {
  expect(removePhoneNumbers(text)).toBe(text);
});
