import type { ReactElement } from 'react';
import type { Profile } from '../../../domain/records/kinds/profile';
import {
  DIAGNOSIS_OPTIONS,
  DIET_TYPE_OPTIONS,
  FLARE_STATUS_OPTIONS,
  GUT_FACTOR_OPTIONS,
  SEX_OPTIONS,
} from '../../constants/profileOptions';
import type { ProfileForm } from '../../hooks/useProfileForm';
import ChoiceField, { MultiChoiceField } from '../Form/ChoiceField';
import CountryField from '../Form/CountryField';
import NumberField from '../Form/NumberField';
import { AllergiesField, EmergencyContactFields, NameField } from '../Profile/ProfileFields';
import DisclaimerField from './DisclaimerField';

interface OnboardingQuestion {
  title: string;
  explanation: string;
  fields: (keyof Profile)[];
  renderInput(form: ProfileForm): ReactElement;
}

const CARD_PROPS = { appearance: 'cards', isLabelHidden: true } as const;

export const ONBOARDING_QUESTIONS: OnboardingQuestion[] = [
  {
    title: "What's your name?",
    explanation: 'It goes on your emergency card.',
    fields: ['displayName'],
    renderInput: form => <NameField form={form} />,
  },
  {
    title: 'Which condition do you have?',
    explanation: "Some food guidance differs between Crohn's and colitis.",
    fields: ['diagnosis'],
    renderInput: form => (
      <ChoiceField
        label="Diagnosis"
        options={DIAGNOSIS_OPTIONS}
        {...CARD_PROPS}
        {...form.getFieldProps('diagnosis')}
      />
    ),
  },
  {
    title: 'When were you diagnosed?',
    explanation: "Leave it empty if you're not sure.",
    fields: ['diagnosisYear'],
    renderInput: form => (
      <NumberField
        label="Year of diagnosis"
        placeholder="For example, 2019"
        maxLength={4}
        {...form.getFieldProps('diagnosisYear')}
      />
    ),
  },
  {
    title: 'How is your gut at the moment?',
    explanation: 'Food ratings follow this. You can change it on Home any day.',
    fields: ['flareStatus'],
    renderInput: form => (
      <ChoiceField
        label="Flare status"
        options={FLARE_STATUS_OPTIONS}
        {...CARD_PROPS}
        {...form.getFieldProps('flareStatus')}
      />
    ),
  },
  {
    title: 'Do you have any of these?',
    explanation: 'They change which textures are safe to eat. Just continue if none applies.',
    fields: ['gutFactors'],
    renderInput: form => (
      <MultiChoiceField
        label="Gut factors"
        options={GUT_FACTOR_OPTIONS}
        {...CARD_PROPS}
        {...form.getFieldProps('gutFactors')}
      />
    ),
  },
  {
    title: 'Do you follow a diet?',
    explanation: 'Food checks and meal plans will keep to it.',
    fields: ['dietType'],
    renderInput: form => (
      <ChoiceField
        label="Diet"
        options={DIET_TYPE_OPTIONS}
        {...CARD_PROPS}
        {...form.getFieldProps('dietType')}
      />
    ),
  },
  {
    title: 'Any allergies?',
    explanation:
      'Every food is checked against these, and they show on your emergency card. Just continue if you have none.',
    fields: ['allergies'],
    renderInput: form => <AllergiesField form={form} />,
  },
  {
    title: "What's your sex?",
    explanation: 'Some health information depends on it.',
    fields: ['sex'],
    renderInput: form => (
      <ChoiceField
        label="Sex"
        options={SEX_OPTIONS}
        {...CARD_PROPS}
        {...form.getFieldProps('sex')}
      />
    ),
  },
  {
    title: 'Where do you live?',
    explanation: 'So that we show the right helplines and emergency number. Tap to change it.',
    fields: ['country'],
    renderInput: form => <CountryField label="Country" {...form.getFieldProps('country')} />,
  },
  {
    title: 'Who should be called in an emergency?',
    explanation: 'Your emergency card gets a button to call them. You can add this later.',
    fields: ['emergencyName', 'emergencyPhone'],
    renderInput: form => <EmergencyContactFields form={form} />,
  },
  {
    title: 'Before you start',
    explanation: 'What Evengut can and cannot do.',
    fields: ['disclaimerAcceptedAt'],
    renderInput: form => <DisclaimerField {...form.getFieldProps('disclaimerAcceptedAt')} />,
  },
];
