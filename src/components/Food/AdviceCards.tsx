import { useMemo, type ReactElement } from 'react';
import { listSwaps, type FoodContext, type FoodEstimate } from '../../../domain/food';
import AppText from '../AppText';
import BulletList from '../BulletList';
import Card from '../Card';
import QueryChips from './QueryChips';

export default function AdviceCards({
  estimate,
  context,
}: {
  estimate: FoodEstimate;
  context: FoodContext;
}): ReactElement {
  const swaps = useMemo(() => listSwaps(estimate, context), [estimate, context]);
  return (
    <>
      {estimate.tip !== '' && (
        <Card title="How much" icon="bowl-outline">
          <AppText>{estimate.tip}</AppText>
        </Card>
      )}
      {estimate.gentlerTips.length > 0 && (
        <Card title="Make it gentler" icon="feather">
          <BulletList items={estimate.gentlerTips} />
        </Card>
      )}
      {swaps.length > 0 && (
        <Card title="Safe for you instead" icon="swap-horizontal" gap="sm" testID="food-swaps">
          <QueryChips queries={swaps} icon="check-circle" />
        </Card>
      )}
    </>
  );
}
