import type { ReactElement } from 'react';
import {
  capitaliseText,
  truncateText,
  type FoodContext,
  type FoodEstimate,
} from '../../../domain/food';
import { getMyFoodKey } from '../../../domain/food/myFoodKey';
import AppText from '../AppText';
import Card from '../Card';
import Stack from '../Stack';
import VerdictControl from './VerdictControl';

export default function VerdictCard({
  estimate,
  context,
}: {
  estimate: FoodEstimate;
  context: FoodContext;
}): ReactElement {
  const isKnownToModel =
    estimate.recognised.length === 0 || estimate.items.some(({ isAssumed }) => isAssumed);
  const names = new Set([...estimate.recognised, ...(isKnownToModel ? estimate.unrecognised : [])]);
  return (
    <Card title="How did it sit with you?" icon="heart-pulse">
      <AppText variant="caption" color="muted">
        Your answers build My foods and shape later ratings. You can come back after eating.
      </AppText>
      {[...names].map(name => (
        <Stack key={name} gap="xs">
          <AppText variant="label">{capitaliseText(truncateText(name))}</AppText>
          <VerdictControl
            name={name}
            verdict={
              context.myFoods?.find(myFood => getMyFoodKey(myFood.name) === getMyFoodKey(name))
                ?.verdict
            }
          />
        </Stack>
      ))}
    </Card>
  );
}
