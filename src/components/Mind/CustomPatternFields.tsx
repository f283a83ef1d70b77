import type { ReactElement } from 'react';
import { BREATH_STEPS } from '../../../domain/mind/breathing';
import { customPatternSchema, type BreathingPattern } from '../../../domain/records/kinds/mind';
import { BREATH_STEP_LABELS } from '../../data/mindOptions';
import { formatCount } from '../../helpers/format.helper';
import Card from '../Card';
import ScaleField from '../Form/ScaleField';

interface Props {
  pattern: BreathingPattern;
  onChange(pattern: BreathingPattern): void;
}

export default function CustomPatternFields({ pattern, onChange }: Props): ReactElement {
  return (
    <Card>
      {BREATH_STEPS.map(step => (
        <ScaleField
          key={step}
          label={BREATH_STEP_LABELS[step]}
          min={customPatternSchema.shape[step].minValue ?? undefined}
          max={customPatternSchema.shape[step].maxValue ?? undefined}
          formatValue={seconds => (seconds === 0 ? 'No hold' : formatCount(seconds, 'second'))}
          value={pattern[step]}
          onChange={seconds => onChange({ ...pattern, [step]: seconds })}
        />
      ))}
    </Card>
  );
}
