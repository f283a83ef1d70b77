import type { ReactElement } from 'react';
import {
  isFrequentMethotrexate,
  type MedicationValues,
} from '../../../domain/doses/medicationForm';
import {
  INTERVAL_UNIT_OPTIONS,
  SCHEDULE_TYPE_OPTIONS,
  WEEKDAY_OPTIONS,
} from '../../constants/dailyCareOptions';
import { METHOTREXATE_NOTICE } from '../../hooks/dailyCare/useMedicationForm';
import type { DraftForm } from '../../hooks/useDraftForm';
import Banner from '../Banner';
import Card from '../Card';
import ChoiceField, { MultiChoiceField } from '../Form/ChoiceField';
import DateTimeField from '../Form/DateTimeField';
import NumberField from '../Form/NumberField';
import SegmentedControl from '../Form/SegmentedControl';
import TimesField from './TimesField';

export default function ScheduleCard({
  form,
}: {
  form: DraftForm<MedicationValues>;
}): ReactElement {
  const { scheduleType, intervalUnit } = form.values;
  return (
    <Card>
      <ChoiceField
        label="How often"
        options={SCHEDULE_TYPE_OPTIONS}
        {...form.getFieldProps('scheduleType')}
      />
      {scheduleType === 'weekdays' && (
        <MultiChoiceField
          label="Days"
          options={WEEKDAY_OPTIONS}
          {...form.getFieldProps('weekdays')}
        />
      )}
      {scheduleType === 'interval' && (
        <>
          <SegmentedControl
            label="Count in"
            options={INTERVAL_UNIT_OPTIONS}
            {...form.getFieldProps('intervalUnit')}
          />
          <NumberField
            label={`Every how many ${intervalUnit}s?`}
            {...form.getFieldProps('intervalCount')}
          />
          <DateTimeField label="Next dose" mode="date" {...form.getFieldProps('anchorDate')} />
        </>
      )}
      {isFrequentMethotrexate(form.values) && <Banner tone="caution" {...METHOTREXATE_NOTICE} />}
      {scheduleType !== 'asNeeded' && <TimesField {...form.getFieldProps('times')} />}
    </Card>
  );
}
