import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { ConfirmProvider } from '../context/ConfirmContext';
import { useAi } from './useAi';

const mockStore = { get: jest.fn(), upsert: jest.fn() };
const mockCallServer = jest.fn();
jest.mock('../context/AccountContext', () => ({ useStore: () => mockStore }));
jest.mock('../context/RuntimeContext', () => ({
  useRuntime: () => ({ isOnline: { get: () => true } }),
}));
jest.mock('./useCallable', () => ({ useCallable: () => mockCallServer }));

beforeEach(async () => {
  jest.clearAllMocks();
  const { result } = renderHook(useAi, { wrapper: ConfirmProvider });
  await act(async () => {
    result.current({ name: 'assistant' }, {}).catch(() => undefined);
  });
});

test('dismissing the consent dialog sends nothing and saves nothing', async () => {
  await act(async () => fireEvent(screen.getByText('Use the AI assistant?'), 'requestClose'));
  expect(screen.queryByText('Use the AI assistant?')).toBeNull();
  expect(mockStore.upsert).not.toHaveBeenCalled();
  expect(mockCallServer).not.toHaveBeenCalled();
});

test('"No thanks" saves the refusal', async () => {
  await act(async () => fireEvent.press(screen.getByText('No thanks')));
  expect(mockStore.upsert).toHaveBeenCalledWith('preferences', { aiConsent: 'declined' });
});
