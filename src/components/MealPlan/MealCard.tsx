import type { ReactElement } from 'react';
import { capitaliseText } from '../../../domain/food';
import type { CheckedMeal } from '../../../domain/mealPlan/checkPlan';
import AppText from '../AppText';
import BulletList from '../BulletList';
import Card from '../Card';
import type { IconName } from '../Icon';
import RatingBadge from '../RatingBadge';
import Stack from '../Stack';

const SLOT_ICONS: Record<CheckedMeal['slot'], IconName> = {
  breakfast: 'coffee-outline',
  lunch: 'white-balance-sunny',
  dinner: 'weather-night',
  snack: 'food-apple-outline',
};

export default function MealCard({ meal }: { meal: CheckedMeal }): ReactElement {
  const hasCautions = meal.cautions.length > 0;
  return (
    <Card
      title={capitaliseText(meal.slot)}
      icon={SLOT_ICONS[meal.slot]}
      accessory={hasCautions && <RatingBadge rating="caution" />}
      gap="sm"
    >
      <Stack gap="none">
        <AppText variant="label">{meal.name}</AppText>
        <AppText color="muted">{capitaliseText(meal.ingredients.join(', '))}</AppText>
      </Stack>
      {hasCautions && <BulletList items={meal.cautions} />}
    </Card>
  );
}
