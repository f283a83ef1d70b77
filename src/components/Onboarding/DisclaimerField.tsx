import type { ReactElement } from 'react';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { usePorts } from '../../context/RuntimeContext';
import type { FieldProps } from '../../types/option.type';
import BulletList from '../BulletList';
import Card from '../Card';
import FieldFrame from '../Form/FieldFrame';
import OptionCard from '../Form/OptionCard';

const LABEL = 'I understand, and I am 16 or over';

const TERMS = [
  'Evengut gives general information drawn from gastroenterology and national health guidance.',
  'It does not diagnose, treat or advise on doses, and it can be wrong. Always check food labels for your allergens.',
  'It does not replace your IBD team. In an emergency, call your local emergency number.',
];

/** The value is the time of acceptance, or empty while the disclaimer is not accepted. */
export default function DisclaimerField({
  value,
  onChange,
  error,
}: FieldProps<string>): ReactElement {
  const { clock } = usePorts();
  return (
    <>
      <Card>
        <BulletList items={TERMS} />
      </Card>
      <FieldFrame label={LABEL} isLabelHidden error={error && 'Tick the box to continue.'}>
        <OptionCard
          role="checkbox"
          label={LABEL}
          isSelected={Boolean(value)}
          onPress={() => onChange(value ? '' : toLocalDateTime(clock.now()))}
        />
      </FieldFrame>
    </>
  );
}
