import type { ReactElement } from 'react';
import LiveRecordScreen from '../../components/Screen/LiveRecordScreen';
import PlanView from '../../components/MealPlan/PlanView';
import QueryScreen from '../../components/Screen/QueryScreen';
import { useFoodContext } from '../../hooks/food/useFoodContext';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function MealPlanScreen({ route }: ScreenProps<'MealPlan'>): ReactElement {
  return (
    <QueryScreen title="Meal plan" query={useFoodContext()}>
      {context => (
        <LiveRecordScreen title="Meal plan" kind="mealPlan" id={route.params.id}>
          {plan => <PlanView plan={plan} context={context} />}
        </LiveRecordScreen>
      )}
    </QueryScreen>
  );
}
