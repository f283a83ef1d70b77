import type { ReactElement } from 'react';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { useWeightPreferences } from '../../hooks/weight/useWeightPreferences';
import AppText from '../AppText';
import Card from '../Card';
import NumberField from '../Form/NumberField';
import SwitchField from '../Form/SwitchField';
import HeightField from './HeightField';

export default function BodyFieldsCard({ form }: { form: ProfileForm }): ReactElement {
  const unit = useWeightPreferences().data?.unit ?? 'kg';
  const { sex, isPregnant } = form.values;
  return (
    <Card title="Height and age" icon="human-male-height">
      <AppText variant="caption" color="muted">
        Optional, and used for your BMI. Its usual ranges don't apply under 18 or in pregnancy.
      </AppText>
      <HeightField isMetricByDefault={unit === 'kg'} {...form.getFieldProps('heightCm')} />
      <NumberField label="Year of birth" maxLength={4} {...form.getFieldProps('birthYear')} />
      {(sex !== 'male' || isPregnant) && (
        <SwitchField label="I'm pregnant" {...form.getFieldProps('isPregnant')} />
      )}
    </Card>
  );
}
