import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { DisplayableError } from '../../../domain/errors';
import { HelplineContext } from '../../context/HelplineContext';
import { RuntimeContext } from '../../context/RuntimeContext';
import { useChat } from './useChat';

const REPLY = { text: 'That sounds hard.', screening: { concern: 'none' } };

/** An in-memory chat with no account or profile. */
function renderChat(overrides = {}) {
  const openSheet = jest.fn();
  const requestReply = jest.fn().mockResolvedValue(REPLY);
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ ports: {} }}>
      <HelplineContext value={{ openSheet }}>{children}</HelplineContext>
    </RuntimeContext>
  );
  function useMemoryChat() {
    const [turns, setTurns] = useState([]);
    return useChat({
      turns,
      appendTurn: turn => setTurns(current => [...current, turn]),
      requestReply,
      ...overrides,
    });
  }
  const { result } = renderHook(useMemoryChat, { wrapper });
  return {
    result,
    openSheet,
    requestReply,
    sendText: (...args) => act(() => result.current.sendMessage(...args)),
  };
}

test('a crisis opens the helplines and sends no request', async () => {
  const { openSheet, requestReply, sendText } = renderChat();
  await sendText('I took an overdose');
  expect(openSheet).toHaveBeenCalledWith('now');
  expect(requestReply).not.toHaveBeenCalled();
});

test('a crisis opens the helplines when the message cannot be saved', async () => {
  const { openSheet, sendText } = renderChat({
    appendTurn: () => Promise.reject(new DisplayableError('Disk full', 'No space')),
  });
  await sendText('I want to die');
  expect(openSheet).toHaveBeenCalledWith('today');
});

test('a crisis that only the model noticed opens the helplines', async () => {
  const { openSheet, requestReply, sendText } = renderChat();
  requestReply.mockResolvedValue({ ...REPLY, screening: { concern: 'crisis', urgency: 'today' } });
  await sendText('A veiled message');
  expect(openSheet).toHaveBeenCalledWith('today');
});

test('a message over the limit is refused and stays in the composer', async () => {
  const { result, sendText } = renderChat();
  const clearComposer = jest.fn();
  await sendText('word '.repeat(500), clearComposer);
  expect(result.current.error).toBe('Use at most 2000 characters.');
  expect(clearComposer).not.toHaveBeenCalled();
});

test('a retry answers the failed message without repeating it', async () => {
  const { result, requestReply, sendText } = renderChat();
  requestReply.mockRejectedValueOnce(new DisplayableError('Timeout', 'That took too long.'));
  await sendText('Hello');
  await act(result.current.retryMessage);
  expect(result.current.turns.map(({ text }) => text)).toEqual(['Hello', REPLY.text]);
});

test('a reply that arrives after Stop is dropped', async () => {
  const { result, requestReply, sendText } = renderChat();
  requestReply.mockImplementation(async () => {
    result.current.stopExchange();
    return REPLY;
  });
  await sendText('Hello');
  expect(result.current.turns).toHaveLength(1);
});
