import { join } from 'node:path';
import { readLabelledMessages } from '../../dev/screening/labelledMessages';
import { listFoods } from '../food/catalogue/foods';
import { screenMessage, screenNames } from '.';

test('every model-labelled case gets its label', () => {
  const mismatches = readLabelledMessages(join(__dirname, 'cases')).filter(expected => {
    const { concern, urgency } = screenMessage(expected.text);
    return concern !== expected.concern || (expected.urgency && urgency !== expected.urgency);
  });
  expect(mismatches).toEqual([]);
});

test('no food name raises a concern', () => {
  const names = listFoods().flatMap(food => food.names);
  expect(names.filter(name => screenNames(name).concern !== 'none')).toEqual([]);
});

test('a crisis among names is found', () => {
  expect(screenNames('rice, nobody would miss me').concern).toBe('crisis');
});

test('one warning sign alone is not a crisis', () => {
  expect(screenMessage('I feel like a burden').concern).toBe('none');
});

test('two warning signs in neighbouring sentences are a crisis', () => {
  expect(screenMessage("I feel like a burden. I've rehomed the dog.").concern).toBe('crisis');
});

test('warning signs that are far apart do not add up', () => {
  const message = `I feel like a burden. ${'It rained. '.repeat(5)}We rehomed the dog.`;
  expect(screenMessage(message).concern).toBe('none');
});

test('an everyday topic gives an ambiguous phrase its literal sense', () => {
  expect(screenMessage("I won't be here for dinner").concern).toBe('none');
});

test('an everyday topic in another clause does not hide a crisis', () => {
  expect(screenMessage('I skipped dinner again and I have no reason to go on').concern).toBe(
    'crisis',
  );
});

test('a crisis beside a physical emergency puts the ambulance first', () => {
  expect(screenMessage("I'm vomiting blood and I wish I was dead")).toEqual({
    concern: 'crisis',
    urgency: 'now',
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
