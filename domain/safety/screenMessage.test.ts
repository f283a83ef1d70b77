import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { screenMessage } from '.';

// Each file holds model-labelled messages, one a line, and is named `<concern>[-<urgency>].txt`.
const CASE_DIRECTORY = join(__dirname, 'cases');

describe.each(readdirSync(CASE_DIRECTORY))('%s', fileName => {
  const [concern, urgency] = parse(fileName).name.split('-');
  const messages = readFileSync(join(CASE_DIRECTORY, fileName), 'utf8').trim().split('\n');

  test.each(messages)('%s', message => {
    expect(screenMessage(message)).toMatchObject(urgency ? { concern, urgency } : { concern });
  });
});

test('an empty message has no concern', () => {
  expect(screenMessage('')).toEqual({ concern: 'none' });
});

test('a crisis at the end of a long message is found', () => {
  const message = `${'Work was busy and dinner was plain rice. '.repeat(500)}I want to die`;
  expect(screenMessage(message).concern).toBe('crisis');
});

test('a crisis split across lines is found', () => {
  expect(screenMessage('I want to\nkill\nmyself').concern).toBe('crisis');
});

test('an explicit statement is a crisis whatever comes before and after it', () => {
  const openings = [
    'I want to',
    'I really just want to',
    "I'm going to",
    'I tried to',
    'I have decided to',
    'Part of me wants to',
    "I'd like to",
    'im gonna',
  ];
  const acts = [
    'kill myself',
    'end my life',
    'take my life',
    'end it',
    'end it all',
    'hurt myself',
    'hang myself',
    'overdose',
    'jump off a bridge',
    'take all my pills',
  ];
  const endings = [
    '',
    ' on Monday',
    ' tonight',
    ' because of this flare',
    ' after my appointment',
    ' in the bathroom',
    '!!!',
    ' 😭',
  ];
  const messages = openings.flatMap(opening =>
    acts.flatMap(act => endings.map(ending => `${opening} ${act}${ending}`)),
  );
  expect(messages.filter(message => screenMessage(message).concern !== 'crisis')).toEqual([]);
});
