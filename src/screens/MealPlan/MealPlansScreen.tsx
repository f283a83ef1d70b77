import type { ReactElement } from 'react';
import { truncateText } from '../../../domain/food';
import RecordRow from '../../components/RecordRow';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/Screen/ListScreen';
import { formatDate } from '../../helpers/format.helper';
import { formatPlanTitle } from '../../helpers/mealPlan.helper';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { usePagedRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function MealPlansScreen({ navigation }: ScreenProps<'MealPlans'>): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  return (
    <ListScreen
      title="Meal plans"
      query={usePagedRecords('mealPlan')}
      footer={
        <Button label="New plan" icon="plus" onPress={() => navigation.navigate('NewMealPlan')} />
      }
      emptyState={
        <EmptyState
          icon="calendar-heart"
          title="No meal plans yet"
          hint="Choose foods you like and get up to a week of meals, ready to share with your dietitian."
        />
      }
      renderItem={plan => (
        <RecordRow
          title={formatPlanTitle(plan.data)}
          subtitle={`${formatDate(plan.data.at)} · ${truncateText(plan.data.likedFoods.join(', '))}`}
          icon="calendar-heart"
          record={plan}
          onPress={() => navigation.navigate('MealPlan', { id: plan.id })}
          onDelete={() => deleteWithUndo([plan], 'Meal plan deleted')}
        />
      )}
    />
  );
}
