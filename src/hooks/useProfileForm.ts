import { useState } from 'react';
import type { z } from 'zod';
import { defineInteger } from '../../domain/records/fields';
import { profileSchema, type Profile } from '../../domain/records/kinds/profile';
import { useProfile, useStore } from '../context/AccountContext';
import { usePorts } from '../context/RuntimeContext';
import { saveFlareStatus } from '../services/flareStatus.service';
import { useDraftForm, type DraftForm } from './useDraftForm';

export type ProfileForm = DraftForm<Profile>;

const EARLIEST_DIAGNOSIS_YEAR = 1930;
const EARLIEST_BIRTH_YEAR = 1900;

function createFormSchema(now: Date): z.ZodType<Profile, Profile> {
  return profileSchema.extend({
    diagnosisYear: defineInteger(EARLIEST_DIAGNOSIS_YEAR, now.getFullYear()).optional(),
    birthYear: defineInteger(EARLIEST_BIRTH_YEAR, now.getFullYear()).optional(),
  });
}

export function useOnboardingForm(): ProfileForm {
  const store = useStore();
  const { clock, locale } = usePorts();
  const [schema] = useState(() => createFormSchema(clock.now()));
  return useDraftForm({
    draftKey: 'onboarding',
    schema,
    defaultValues: {
      displayName: '',
      country: locale.getCountry(),
      gutFactors: [],
      allergies: [],
      surgeries: [],
      doctorName: '',
      doctorPhone: '',
      emergencyName: '',
      emergencyPhone: '',
    },
    async onSubmit(profile) {
      await store.upsert('profile', profile);
      await saveFlareStatus(store, profile.flareStatus, clock.now());
    },
  });
}

export function useProfileEditForm(onSaved: () => void): ProfileForm {
  const store = useStore();
  const { clock } = usePorts();
  const [schema] = useState(() => createFormSchema(clock.now()));
  // Edits are diffed against the profile as it was opened, so changes synced meanwhile survive.
  const [snapshot] = useState(useProfile());
  return useDraftForm({
    draftKey: 'profile',
    schema,
    defaultValues: snapshot.data,
    async onSubmit(profile) {
      await store.update(snapshot, profile);
      onSaved();
    },
  });
}
