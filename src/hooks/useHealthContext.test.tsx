import { renderHook } from '@testing-library/react-native';
import { createFoodContext } from '../../test/support/foodContext';
import { useAssistantReply } from './chat/useAssistantReply';
import { useFoodContext } from './food/useFoodContext';
import { useHealthContext } from './useHealthContext';

const mockProfile = {
  ...createFoodContext(),
  displayName: 'Sam',
  doctorName: 'Mr Okafor',
  doctorPhone: '',
  emergencyName: '',
  emergencyPhone: '',
  sex: 'female',
  isPregnant: true,
  diagnosisYear: 2015,
  surgeries: ['Resection by Okafor'],
};
const mockTreatments = {
  infusions: [],
  medications: [
    {
      name: 'Metronidazole',
      doseSteps: [],
      active: true,
      startDate: '2026-03-01',
      endDate: '2026-03-08',
    },
  ],
};
jest.mock('../context/AccountContext', () => ({
  useProfile: () => ({ data: mockProfile }),
  useStore: () => ({ list: async () => [] }),
}));
jest.mock('./useAi', () => ({
  useAi: () => (contract, request) => contract.request.parse(request),
}));
jest.mock('./useClock', () => ({ useToday: () => '2026-03-10' }));
jest.mock('./useRecords', () => ({ useRecords: () => ({ data: [] }) }));
jest.mock('./useStoreQuery', () => ({ useStoreQuery: () => ({ data: mockTreatments }) }));

test('a medicine that ended two days ago is not current', () => {
  expect(renderHook(() => useHealthContext()).result.current.medications).toEqual([]);
});

test('a medicine that ended two days ago still counts for food', () => {
  expect(renderHook(useFoodContext).result.current.data.medications).toEqual(['Metronidazole']);
});

test("the assistant's request holds the medical history", async () => {
  const requestReply = renderHook(useAssistantReply).result.current;
  expect(await requestReply({ question: 'Hello', history: [] })).toMatchObject({
    context: { isPregnant: true },
    medicalHistory: { sex: 'female', diagnosisYear: 2015, surgeries: ['Resection by [removed]'] },
  });
});
