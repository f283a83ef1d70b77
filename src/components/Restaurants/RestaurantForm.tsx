import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { restaurantSchema } from '../../../domain/records/kinds/aiModules';
import { useStore } from '../../context/AccountContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { StoredRecord } from '../../types/record.type';
import Card from '../Card';
import SubmitBar from '../Form/SubmitBar';
import TextField from '../Form/TextField';
import Screen from '../Screen/Screen';
import StarRatingField from './StarRatingField';

export default function RestaurantForm({
  place,
}: {
  place?: StoredRecord<'restaurant'>;
}): ReactElement {
  const navigation = useNavigation();
  const store = useStore();
  const form = useDraftForm({
    draftKey: `restaurant/${place?.id ?? 'new'}`,
    schema: restaurantSchema,
    defaultValues: place?.data ?? { name: '', city: '', note: '' },
    async onSubmit(values) {
      await (place
        ? store.update(place, { rating: undefined, ...values })
        : store.create('restaurant', values));
      navigation.goBack();
    },
  });
  return (
    <Screen title={place ? 'Saved place' : 'Add a place'} footer={<SubmitBar form={form} />}>
      <Card gap="lg">
        <TextField label="Name" autoCapitalize="words" {...form.getFieldProps('name')} />
        <TextField label="City" autoCapitalize="words" {...form.getFieldProps('city')} />
        <StarRatingField label="Your rating" {...form.getFieldProps('rating')} />
        <TextField
          label="Note"
          placeholder="What you ate, the toilets, the staff"
          multiline
          {...form.getFieldProps('note')}
        />
      </Card>
    </Screen>
  );
}
