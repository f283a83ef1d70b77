import type { ReactElement } from 'react';
import { caregiverProfileSchema } from '../../../domain/records/kinds/caregiving';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import RoleButton from '../../components/Caregiving/RoleButton';
import CountryField from '../../components/Form/CountryField';
import SubmitBar from '../../components/Form/SubmitBar';
import DisclaimerField from '../../components/Onboarding/DisclaimerField';
import Screen from '../../components/Screen/Screen';
import { useStore } from '../../context/AccountContext';
import { usePorts } from '../../context/RuntimeContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSignOut } from '../../hooks/useSignOut';

export default function CaregiverOnboardingScreen(): ReactElement {
  const store = useStore();
  const { locale } = usePorts();
  const { signOut } = useSignOut();
  const form = useDraftForm({
    draftKey: 'caregiverOnboarding',
    schema: caregiverProfileSchema,
    defaultValues: { country: locale.getCountry() },
    onSubmit: caregiverProfile => store.upsert('caregiverProfile', caregiverProfile),
  });
  return (
    <Screen title="Welcome" footer={<SubmitBar form={form} label="Start using Evengut" />}>
      <AppText variant="title" role="heading">
        You've been invited as a caregiver
      </AppText>
      <AppText color="muted">
        Tell us where you live, so that we show the right emergency number and helplines.
      </AppText>
      <CountryField label="Country" {...form.getFieldProps('country')} />
      <DisclaimerField {...form.getFieldProps('disclaimerAcceptedAt')} />
      <RoleButton targetRole="patient" />
      <Button label="Use a different email" variant="text" onPress={signOut} />
    </Screen>
  );
}
