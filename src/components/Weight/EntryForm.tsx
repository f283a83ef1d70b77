import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { STEP_SIZES, stepWeightInput, type WeightInput } from '../../../domain/weight/entryForm';
import { convertToKg, formatDifference } from '../../../domain/weight/units';
import { WEIGHT_UNIT_OPTIONS } from '../../constants/weightOptions';
import { useToast } from '../../context/ToastContext';
import { useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useWeightEntryForm, type EntryFormOptions } from '../../hooks/weight/useWeightEntryForm';
import { openRoute } from '../../navigation/navigationRef';
import Button from '../Button';
import Card from '../Card';
import DateTimeField from '../Form/DateTimeField';
import SegmentedControl from '../Form/SegmentedControl';
import SubmitBar from '../Form/SubmitBar';
import TextField from '../Form/TextField';
import Screen from '../Screen/Screen';
import Stack from '../Stack';
import WeightField from './WeightField';

export default function EntryForm({
  title,
  ...options
}: EntryFormOptions & { title: string }): ReactElement {
  const { editedRecord } = options;
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo();
  const form = useWeightEntryForm(options, () => {
    showToast({ message: 'Reading saved' });
    if (editedRecord) navigation.goBack();
    else openRoute('Weight');
  });
  const weightProps = form.getFieldProps('weight');

  function renderStepButton(input: WeightInput, direction: 1 | -1): ReactElement {
    const step = formatDifference(convertToKg(STEP_SIZES[input.unit], input.unit), input.unit);
    const nextInput = stepWeightInput(input, direction);
    return (
      <Button
        fill
        variant="neutral"
        icon={direction === 1 ? 'plus' : 'minus'}
        label={step}
        accessibilityLabel={`${direction === 1 ? 'Add' : 'Subtract'} ${step}`}
        disabled={nextInput === input}
        onPress={() => weightProps.onChange(nextInput)}
      />
    );
  }

  return (
    <Screen title={title} footer={<SubmitBar form={form} />}>
      <Card>
        <WeightField label="Weight" isLabelHidden isLarge {...weightProps} />
        {weightProps.value && (
          <Stack row gap="sm">
            {renderStepButton(weightProps.value, -1)}
            {renderStepButton(weightProps.value, 1)}
          </Stack>
        )}
        <SegmentedControl
          label="Unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={weightProps.value?.unit}
          onChange={form.switchUnit}
        />
      </Card>
      <Card>
        <DateTimeField label="When" mode="dateTime" maxDate={today} {...form.getFieldProps('at')} />
        <TextField
          label="Note"
          placeholder="Optional, such as “clinic scales”"
          multiline
          {...form.getFieldProps('note')}
        />
      </Card>
      {editedRecord && (
        <Button
          label="Delete reading"
          variant="dangerText"
          icon="trash-can-outline"
          onPress={() => {
            navigation.goBack();
            deleteWithUndo([editedRecord], 'Reading deleted');
          }}
        />
      )}
    </Screen>
  );
}
