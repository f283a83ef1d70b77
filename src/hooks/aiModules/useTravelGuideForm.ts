import { createTravelGuideContract } from '../../../domain/contracts/aiModules';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { tripSchema, type Trip } from '../../../domain/travel/trip';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { requireContext } from '../../helpers/aiRequest.helper';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useHealthContext } from '../useHealthContext';
import { useRejectConcerningText } from './useRejectConcerningText';
import { useRequiredAi } from './useRequiredAi';

export function useTravelGuideForm(onCreated: (id: string) => void): DraftForm<Trip> {
  const store = useStore();
  const { clock } = usePorts();
  const callAi = useRequiredAi();
  const context = useHealthContext();
  const rejectConcerningText = useRejectConcerningText();
  return useDraftForm({
    draftKey: 'travelGuide/new',
    schema: tripSchema,
    defaultValues: { destination: '' },
    async onSubmit(trip) {
      rejectConcerningText(trip.destination);
      const content = await callAi(createTravelGuideContract, {
        trip,
        context: requireContext(context),
      });
      const { id } = await store.create('travelGuide', {
        ...trip,
        content,
        at: toLocalDateTime(clock.now()),
      });
      onCreated(id);
    },
  });
}
