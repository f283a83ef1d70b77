import { act, renderHook } from '@testing-library/react-native';
import { createFoodContext } from '../../../test/support/foodContext';
import { useFoodCheck } from './useFoodCheck';

const mockStore = { create: jest.fn() };
const mockCallAi = jest.fn(async () => ({}));
const mockOpenSheet = jest.fn();
jest.mock('../../context/AccountContext', () => ({ useStore: () => mockStore }));
jest.mock('../../context/HelplineContext', () => ({
  useHelplines: () => ({ openSheet: mockOpenSheet }),
}));
jest.mock('../../context/RuntimeContext', () => ({
  usePorts: () => ({ clock: { now: () => new Date(0) } }),
}));
jest.mock('../useAi', () => ({ useAi: () => mockCallAi }));

async function checkFood(query) {
  jest.clearAllMocks();
  renderHook(() => useFoodCheck(query, createFoodContext()));
  await act(async () => undefined);
}

test('a self-harm message opens the helplines', async () => {
  await checkFood('pizza then I will end my life');
  expect(mockOpenSheet).toHaveBeenCalledTimes(1);
});

test('a self-harm message is neither sent nor saved', async () => {
  await checkFood('pizza then I will end my life');
  expect(mockCallAi).not.toHaveBeenCalled();
  expect(mockStore.create).not.toHaveBeenCalled();
});

test('black pudding is rated and saved', async () => {
  await checkFood('black pudding');
  expect(mockStore.create).toHaveBeenCalledWith(
    'foodCheck',
    expect.objectContaining({ rating: 'caution' }),
  );
});
