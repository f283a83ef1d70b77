import type { ReactElement } from 'react';
import {
  capitaliseText,
  truncateText,
  type FoodContext,
  type FoodEstimate,
} from '../../../domain/food';
import { getMyFoodKey } from '../../../domain/food/myFoodKey';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useSaveVerdict } from '../../hooks/food/useSaveVerdict';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Stack from '../Stack';
import VerdictControl from './VerdictControl';

function VerdictRow({ name, context }: { name: string; context: FoodContext }): ReactElement {
  const saveVerdict = useSaveVerdict();
  const key = getMyFoodKey(name);
  const verdict = context.myFoods?.find(myFood => getMyFoodKey(myFood.name) === key)?.verdict;
  return (
    <Stack gap="none">
      <Stack row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <AppText variant="label" fill>
          {capitaliseText(truncateText(name))}
        </AppText>
        {verdict && (
          <Button
            label="Clear"
            accessibilityLabel={`Clear the answer for ${truncateText(name)}`}
            variant="text"
            onPress={() => saveVerdict(name, undefined)}
          />
        )}
      </Stack>
      <VerdictControl name={name} verdict={verdict} />
    </Stack>
  );
}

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
    <Card title="How did it sit with you?" icon="heart-pulse" gap="xs">
      <AppText variant="caption" color="muted">
        Your answers build My foods and shape later ratings. You can come back after eating.
      </AppText>
      {[...names].map(name => (
        <VerdictRow key={name} name={name} context={context} />
      ))}
    </Card>
  );
}
