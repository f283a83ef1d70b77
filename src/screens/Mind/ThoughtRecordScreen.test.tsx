import { act, screen } from '@testing-library/react-native';
import {
  createAiConsentRecord,
  fillField,
  openScreen,
  pressControl,
  queryButton,
  remountApp,
  renderApp,
} from '../../../test/support/nativeApp';

const THOUGHT = 'They must be fed up with me';
const PAUSE_NOTE = /the steps pause here/;
const SUGGESTION = { screening: { concern: 'none' }, traps: [], reframes: ['It is one day.'] };
const CRISIS_FLAG = { screening: { concern: 'crisis', urgency: 'today' }, traps: [], reframes: [] };

/** Answers the first three steps, which leads to the thinking traps. */
async function enterThought(thought, { aiConsent = 'granted', callServer = jest.fn() } = {}) {
  await renderApp({ records: [createAiConsentRecord(aiConsent)], callServer });
  await openScreen('ThoughtRecord', { feeling: 'sad' });
  await fillField('What happened', 'I cancelled dinner');
  await pressControl('Continue');
  await pressControl('Continue');
  await fillField('The thought', thought);
  await pressControl('Continue');
}

async function reopenDraft() {
  await remountApp();
  await openScreen('ThoughtRecord');
}

describe('a thought that only the model flags as a crisis', () => {
  beforeEach(async () => {
    await enterThought(THOUGHT, { callServer: async () => CRISIS_FLAG });
    await pressControl('Suggest likely traps');
  });

  test('is no longer shown with the thinking traps', () => {
    expect(screen.getByText(PAUSE_NOTE)).toBeOnTheScreen();
    expect(screen.queryByText('Is there a trap in it?')).toBeNull();
  });

  test('still cannot be reframed after a restart', async () => {
    await reopenDraft();
    await pressControl('Continue');
    expect(screen.getByText(PAUSE_NOTE)).toBeOnTheScreen();
  });
});

test('a slow reply does not clear a crisis that was typed meanwhile', async () => {
  let resolveReply;
  await enterThought(THOUGHT, {
    callServer: () => new Promise(resolve => (resolveReply = resolve)),
  });
  await pressControl('Suggest likely traps');
  await pressControl('Continue');
  await fillField('What supports it', 'I want to die');
  await pressControl('Continue');

  await act(async () => resolveReply(SUGGESTION));

  expect(screen.getByText(PAUSE_NOTE)).toBeOnTheScreen();
});

test('discarding a draft removes its concern', async () => {
  await enterThought('I want to die');
  await pressControl('Discard draft');
  await pressControl('Discard');
  expect(screen.queryByText(PAUSE_NOTE)).toBeNull();
});

test.each([
  ['AI is declined', THOUGHT, 'declined'],
  ['the thought is a dosing question', 'should I stop my prednisolone', 'granted'],
])('no suggestion is offered when %s', async (_condition, thought, aiConsent) => {
  await enterThought(thought, { aiConsent });
  expect(screen.getByText('Is there a trap in it?')).toBeOnTheScreen();
  expect(queryButton('Suggest likely traps')).toBeNull();
});

test('a reopened draft can be restarted from the first step', async () => {
  await enterThought(THOUGHT);
  await reopenDraft();
  await pressControl('Start again');
  await pressControl('Discard');
  expect(screen.getByLabelText('What happened')).toHaveDisplayValue('');
});

test('an edit keeps a field that changed while the form was open', async () => {
  const { store } = await renderApp();
  const record = await store.create('thoughtRecord', {
    at: '2026-03-01T21:00:00',
    situation: 'I cancelled dinner',
    feeling: 'sad',
    strengthBefore: 70,
    thought: THOUGHT,
    traps: [],
    evidenceFor: '',
    evidenceAgainst: '',
    balancedThought: 'It is one day.',
    strengthAfter: 40,
  });
  await openScreen('ThoughtRecord', { id: record.id });
  await act(() => store.update(record, { evidenceAgainst: 'They rebooked' }));

  for (let stepNumber = 1; stepNumber < 7; stepNumber++) await pressControl('Continue');
  await pressControl('Save');

  expect((await store.get('thoughtRecord', record.id)).data.evidenceAgainst).toBe('They rebooked');
});
