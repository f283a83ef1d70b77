import { useState, type ReactElement } from 'react';
import type { CheckedMeal } from '../../../domain/mealPlan/checkPlan';
import ChoiceField from '../Form/ChoiceField';
import MealCard from './MealCard';

export default function PlanDays({ days }: { days: CheckedMeal[][] }): ReactElement {
  const [dayIndex, setDayIndex] = useState(0);
  const options = days.map((_, index) => ({ value: index, label: `Day ${index + 1}` }));
  return (
    <>
      {days.length > 1 && (
        <ChoiceField
          label="Day"
          isLabelHidden
          options={options}
          value={dayIndex}
          onChange={setDayIndex}
        />
      )}
      {days[dayIndex].map(meal => (
        <MealCard key={meal.slot} meal={meal} />
      ))}
    </>
  );
}
