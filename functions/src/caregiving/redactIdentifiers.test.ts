import { redactIdentifiers } from './redactIdentifiers';

const SUMMARY = {
  displayName: 'Zoë Ann',
  emergencyName: '太郎',
  doctorName: 'Dr Okafor, IBD team',
};

test.each([
  ["ZOË's bag is by the door", "[name]'s bag is by the door"],
  ['Ask Dr Okafor or the IBD team', 'Ask Dr [name] or the IBD team'],
  ['太郎に電話', '[name]に電話'],
  ['Ring +44 (0)20 7946-0123 first', 'Ring [number] first'],
  ['Write to zoe@evengut.test today', 'Write to [email] today'],
  ['I cannot manage 6 or more trips', 'I cannot manage 6 or more trips'],
])('redacts "%s" as "%s"', (text, expected) => {
  expect(redactIdentifiers(text, SUMMARY)).toBe(expected);
});
