import type { ReactElement } from 'react';
import type { FoodVerdict } from '../../../domain/records/kinds/food';
import { FOOD_VERDICT_OPTIONS } from '../../constants/foodOptions';
import { useSaveVerdict } from '../../hooks/food/useSaveVerdict';
import SegmentedControl from '../Form/SegmentedControl';

export default function VerdictControl({
  name,
  verdict,
}: {
  name: string;
  verdict: FoodVerdict | undefined;
}): ReactElement {
  const saveVerdict = useSaveVerdict();
  return (
    <SegmentedControl
      label={`How ${name} sits with you`}
      options={FOOD_VERDICT_OPTIONS}
      value={verdict}
      onChange={value => saveVerdict(name, value)}
    />
  );
}
