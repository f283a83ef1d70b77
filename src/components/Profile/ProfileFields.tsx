import type { ReactElement } from 'react';
import type { ProfileForm } from '../../hooks/useProfileForm';
import PhoneField from '../Form/PhoneField';
import TagField from '../Form/TagField';
import TextField from '../Form/TextField';

const COMMON_ALLERGIES = [
  'Peanuts',
  'Tree nuts',
  'Milk',
  'Eggs',
  'Gluten',
  'Shellfish',
  'Fish',
  'Soy',
  'Sesame',
  'Penicillin',
];

interface Props {
  form: ProfileForm;
}

export function NameField({ form }: Props): ReactElement {
  return (
    <TextField
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      {...form.getFieldProps('displayName')}
    />
  );
}

export function AllergiesField({ form }: Props): ReactElement {
  return (
    <TagField
      label="Allergies"
      placeholder="A food or a medicine"
      suggestions={COMMON_ALLERGIES}
      isCommaSeparated
      {...form.getFieldProps('allergies')}
    />
  );
}

export function EmergencyContactFields({ form }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Contact's name"
        autoCapitalize="words"
        {...form.getFieldProps('emergencyName')}
      />
      <PhoneField label="Contact's phone" {...form.getFieldProps('emergencyPhone')} />
    </>
  );
}
