import { createMealPlanContract } from '../../../domain/contracts/aiModules';
import type { FoodContext } from '../../../domain/food';
import type { MealPlan } from '../../../domain/records/kinds/aiModules';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { requireContext } from '../../helpers/aiRequest.helper';
import type { StoredRecord } from '../../types/record.type';
import { useAction, useToastOnError, type Action } from '../useAction';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useRejectConcerningText } from './useRejectConcerningText';
import { useRequiredAi } from './useRequiredAi';

type PlanOptions = Pick<MealPlan, 'likedFoods' | 'days'>;

const planOptionsSchema = createMealPlanContract.request.omit({ context: true });

function useGeneratePlan(
  context: FoodContext | undefined,
): (options: PlanOptions) => Promise<MealPlan> {
  const callAi = useRequiredAi();
  const { clock } = usePorts();
  const rejectConcerningText = useRejectConcerningText();
  return async ({ likedFoods, days }) => {
    rejectConcerningText(likedFoods.join(', '));
    const { content } = await callAi(createMealPlanContract, {
      likedFoods,
      days,
      context: requireContext(context),
    });
    return { at: toLocalDateTime(clock.now()), likedFoods, days, content };
  };
}

export function useMealPlanForm(
  context: FoodContext | undefined,
  onCreated: (id: string) => void,
): DraftForm<PlanOptions> {
  const store = useStore();
  const generatePlan = useGeneratePlan(context);
  return useDraftForm({
    draftKey: 'mealPlan/new',
    schema: planOptionsSchema,
    defaultValues: { likedFoods: [], days: 3 },
    async onSubmit(options) {
      const { id } = await store.create('mealPlan', await generatePlan(options));
      onCreated(id);
    },
  });
}

export function useRegeneratePlan(
  plan: StoredRecord<'mealPlan'>,
  context: FoodContext,
): Action<[]> {
  const store = useStore();
  const showToast = useToast();
  const generatePlan = useGeneratePlan(context);
  const restorePlan = useToastOnError(() => store.upsert('mealPlan', plan.data, plan.id));
  return useAction(async () => {
    await store.update(plan, await generatePlan(plan.data));
    showToast({ message: 'New plan ready', action: { label: 'Undo', onPress: restorePlan } });
  });
}
