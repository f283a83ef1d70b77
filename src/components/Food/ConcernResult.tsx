import type { ReactElement } from 'react';
import { isDangerous } from '../../../domain/safety/concern';
import type { FoodCheckState } from '../../hooks/food/useFoodCheck';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import ConcernCard from '../Helplines/ConcernCard';
import QueryChips from './QueryChips';

/** Replaces the rating, which beneath a dosing question would read as the answer to it. */
export default function ConcernResult({
  check: { screening, estimate },
}: {
  check: FoodCheckState;
}): ReactElement {
  return (
    <>
      <ConcernCard screening={screening} />
      {!isDangerous(screening) && estimate.recognised.length > 0 && (
        <Card title="Check just the food" icon="magnify" gap="sm">
          <QueryChips queries={estimate.recognised} icon="magnify" />
        </Card>
      )}
      <Disclaimer />
    </>
  );
}
