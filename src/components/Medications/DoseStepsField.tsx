import type { ReactElement } from 'react';
import { MAX_DOSE_STEP_COUNT, type Medication } from '../../../domain/records/kinds/dailyCare';
import { removeAtIndex, replaceAtIndex } from '../../helpers/listField.helper';
import type { FieldProps } from '../../types/option.type';
import Button from '../Button';
import DateTimeField from '../Form/DateTimeField';
import FieldFrame from '../Form/FieldFrame';
import TextField from '../Form/TextField';
import IconButton from '../IconButton';
import Stack from '../Stack';

export default function DoseStepsField({
  value: steps = [],
  onChange,
  error,
}: FieldProps<Medication['doseSteps']>): ReactElement {
  return (
    <FieldFrame
      label="Dose changes"
      hint="If the dose changes on set dates, as in a steroid taper, copy each step from your prescription."
      error={error}
    >
      <Stack>
        {steps.map((step, index) => (
          <Stack key={index} gap="xs">
            <DateTimeField
              label={`Change ${index + 1} starts`}
              mode="date"
              value={step.from}
              onChange={from => onChange(replaceAtIndex(steps, index, { ...step, from }))}
              trailing={
                <IconButton
                  icon="close"
                  ignoresDoubleTap
                  label={`Remove change ${index + 1}`}
                  onPress={() => onChange(removeAtIndex(steps, index))}
                />
              }
            />
            <TextField
              label={`Change ${index + 1} dose`}
              autoCapitalize="none"
              value={step.dose}
              onChange={dose => onChange(replaceAtIndex(steps, index, { ...step, dose }))}
            />
          </Stack>
        ))}
      </Stack>
      {steps.length < MAX_DOSE_STEP_COUNT && (
        <Button
          label="Add a dose change"
          icon="plus"
          variant="text"
          onPress={() => onChange([...steps, { from: '', dose: '' }])}
        />
      )}
    </FieldFrame>
  );
}
