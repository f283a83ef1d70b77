import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import ChoiceField, { MultiChoiceField } from '../../components/Form/ChoiceField';
import CountryField from '../../components/Form/CountryField';
import NumberField from '../../components/Form/NumberField';
import PhoneField from '../../components/Form/PhoneField';
import SubmitBar from '../../components/Form/SubmitBar';
import TagField from '../../components/Form/TagField';
import TextField from '../../components/Form/TextField';
import {
  AllergiesField,
  EmergencyContactFields,
  NameField,
} from '../../components/Profile/ProfileFields';
import Screen from '../../components/Screen/Screen';
import BodyFieldsCard from '../../components/Weight/BodyFieldsCard';
import {
  DIAGNOSIS_OPTIONS,
  DIET_TYPE_OPTIONS,
  GUT_FACTOR_OPTIONS,
  SEX_OPTIONS,
} from '../../constants/profileOptions';
import { useToast } from '../../context/ToastContext';
import { useProfileEditForm } from '../../hooks/useProfileForm';

export default function EditProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useProfileEditForm(() => {
    showToast({ message: 'Profile saved' });
    navigation.goBack();
  });
  return (
    <Screen title="Edit profile" footer={<SubmitBar form={form} />}>
      <Card title="About you" icon="account-outline">
        <NameField form={form} />
        <ChoiceField label="Sex" options={SEX_OPTIONS} {...form.getFieldProps('sex')} />
        <CountryField label="Country" {...form.getFieldProps('country')} />
      </Card>
      <BodyFieldsCard form={form} />
      <Card title="Your condition" icon="stomach">
        <ChoiceField
          label="Diagnosis"
          options={DIAGNOSIS_OPTIONS}
          {...form.getFieldProps('diagnosis')}
        />
        <NumberField
          label="Year of diagnosis"
          maxLength={4}
          {...form.getFieldProps('diagnosisYear')}
        />
        <MultiChoiceField
          label="Gut factors"
          options={GUT_FACTOR_OPTIONS}
          {...form.getFieldProps('gutFactors')}
        />
        <TagField
          label="Surgeries"
          placeholder="What and when"
          {...form.getFieldProps('surgeries')}
        />
      </Card>
      <Card title="Food and allergies" icon="food-apple-outline">
        <ChoiceField label="Diet" options={DIET_TYPE_OPTIONS} {...form.getFieldProps('dietType')} />
        <AllergiesField form={form} />
      </Card>
      <Card title="Doctor or IBD team" icon="doctor">
        <TextField
          label="Doctor's or team's name"
          autoCapitalize="words"
          {...form.getFieldProps('doctorName')}
        />
        <PhoneField label="Doctor's or team's phone" {...form.getFieldProps('doctorPhone')} />
      </Card>
      <Card title="Emergency contact" icon="phone-alert-outline">
        <EmergencyContactFields form={form} />
      </Card>
    </Screen>
  );
}
