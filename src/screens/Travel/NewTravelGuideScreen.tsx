import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/time/localTime';
import AiSubmitBar from '../../components/Form/AiSubmitBar';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import DateTimeField from '../../components/Form/DateTimeField';
import TextField from '../../components/Form/TextField';
import Screen from '../../components/Screen/Screen';
import { useTravelGuideForm } from '../../hooks/aiModules/useTravelGuideForm';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function NewTravelGuideScreen({
  navigation,
}: ScreenProps<'NewTravelGuide'>): ReactElement {
  const form = useTravelGuideForm(id => {
    if (navigation.isFocused()) navigation.replace('TravelGuide', { id });
  });
  const startDate = form.getFieldProps('startDate');
  const endDate = form.getFieldProps('endDate');

  // The return date follows, so that its picker opens at the trip and not at today.
  function handleStartDateChange(date: LocalDate): void {
    startDate.onChange(date);
    if (!endDate.value || endDate.value < date) endDate.onChange(date);
  }

  return (
    <Screen title="Plan a trip" footer={<AiSubmitBar form={form} label="Write my guide" />}>
      <Card gap="lg">
        <TextField
          label="Destination"
          placeholder="City or country"
          autoCapitalize="words"
          {...form.getFieldProps('destination')}
        />
        <DateTimeField
          label="Leaving"
          mode="date"
          {...startDate}
          onChange={handleStartDateChange}
        />
        <DateTimeField label="Returning" mode="date" minDate={startDate.value} {...endDate} />
      </Card>
      <Disclaimer />
    </Screen>
  );
}
