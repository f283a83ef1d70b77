import { act, screen } from '@testing-library/react-native';
import {
  createAiConsentRecord,
  fillField,
  openScreen,
  pressControl,
  queryButton,
  renderApp,
} from '../../../test/support/nativeApp';

const REPLY = { text: 'That sounds hard.', screening: { concern: 'none' } };

describe('with AI declined', () => {
  beforeEach(async () => {
    await renderApp({
      records: [createAiConsentRecord('declined')],
      callServer: async () => REPLY,
    });
    await openScreen('ReframingChat');
  });

  async function sendMessage(text) {
    await fillField('Message', text);
    await pressControl('Send');
  }

  test('the chat offers to turn AI on in place of its prompts', () => {
    expect(queryButton('Turn on AI')).toBeOnTheScreen();
    expect(queryButton('This flare is my fault')).toBeNull();
  });

  test('turning AI on answers the message that was refused', async () => {
    await sendMessage('I feel useless');
    await pressControl('Turn on AI');
    await pressControl('Use AI');
    expect(await screen.findByText(REPLY.text)).toBeOnTheScreen();
  });

  test('a crisis still opens the helplines', async () => {
    await sendMessage('I want to die');
    expect(await screen.findByText('Call 116 123')).toBeOnTheScreen();
  });
});

test('offline, the reframing chat leads to the thought record', async () => {
  await renderApp();
  await openScreen('ReframingChat');
  await pressControl(/Reframe step by step/);
  expect(screen.getByText('What happened?')).toBeOnTheScreen();
});

test('a slow reply does not recreate a deleted conversation', async () => {
  let resolveReply;
  const { store } = await renderApp({
    records: [createAiConsentRecord('granted')],
    callServer: () => new Promise(resolve => (resolveReply = resolve)),
  });
  await openScreen('Assistant');
  await pressControl('How can I cope with fatigue?');
  await pressControl('Earlier conversations');
  await pressControl('Delete How can I cope with fatigue?');

  await act(async () => resolveReply(REPLY));

  expect(await store.list('chatThread')).toEqual([]);
});

test('a double tap on Send gets one reply', async () => {
  let resolveReply;
  await renderApp({
    records: [createAiConsentRecord('granted')],
    callServer: () => new Promise(resolve => (resolveReply = resolve)),
  });
  await openScreen('Assistant');
  await fillField('Message', 'What is fibre?');
  await pressControl('Send');
  await pressControl('Send');

  await act(async () => resolveReply(REPLY));

  expect(await screen.findAllByText(REPLY.text)).toHaveLength(1);
});
