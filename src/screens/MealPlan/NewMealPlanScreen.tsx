import { useMemo, type ReactElement } from 'react';
import { listLikedFoodSuggestions } from '../../../domain/mealPlan/likedFoods';
import { MAX_PLAN_DAY_COUNT } from '../../../domain/records/kinds/aiModules';
import AiSubmitBar from '../../components/Form/AiSubmitBar';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import ChoiceField from '../../components/Form/ChoiceField';
import TagField from '../../components/Form/TagField';
import Screen from '../../components/Screen/Screen';
import { useMealPlanForm } from '../../hooks/aiModules/useMealPlan';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import type { ScreenProps } from '../../navigation/navigation.type';

const DAY_COUNT_OPTIONS = Array.from({ length: MAX_PLAN_DAY_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export default function NewMealPlanScreen({
  navigation,
}: ScreenProps<'NewMealPlan'>): ReactElement {
  const context = useFoodContext().data;
  const suggestions = useMemo(() => context && listLikedFoodSuggestions(context), [context]);
  const form = useMealPlanForm(context, id => {
    if (navigation.isFocused()) navigation.replace('MealPlan', { id });
  });
  return (
    <Screen title="New meal plan" footer={<AiSubmitBar form={form} label="Make my plan" />}>
      <Card>
        <TagField
          label="Foods you like"
          hint="Type your own or tap a suggestion. Those that sit well in My foods come first."
          placeholder="Salmon, rice…"
          isCommaSeparated
          suggestions={suggestions}
          {...form.getFieldProps('likedFoods')}
        />
      </Card>
      <Card>
        <ChoiceField
          label="Number of days"
          options={DAY_COUNT_OPTIONS}
          {...form.getFieldProps('days')}
        />
      </Card>
      <Disclaimer />
    </Screen>
  );
}
