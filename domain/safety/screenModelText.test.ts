import { screenModelText } from './screenModelText';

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
