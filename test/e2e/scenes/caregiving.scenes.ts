import { expect } from '../appDriver';
import {
  askFirstQuestion,
  createPatientSeed,
  enterInvitation,
  finishCaregiverOnboarding,
  openPatient,
} from '../caregiverDriver';
import { createTapSequence } from '../tapSequence';
import { LONG_PROFILE } from './shell.scenes';

const LONG_EMAIL = 'maximiliana.wolfeschlegelsteinhausen@evengut.test';

function defineCaregiverScene(name, patient, ...steps) {
  return {
    name,
    seed: { profile: null, patients: [createPatientSeed(patient)] },
    async open(app) {
      for (const step of [finishCaregiverOnboarding, ...steps]) await step(app);
    },
  };
}

export const scenes = [
  {
    name: 'hub',
    async open(app) {
      await app.tap('Caregivers');
      await enterInvitation(app, LONG_EMAIL);
      await app.tap('Send invitation');
      await expect(app.getButton('Remove invitation')).toBeVisible();
    },
  },
  { name: 'invite', open: createTapSequence('Caregivers', 'Invite a caregiver', 'Continue') },
  {
    name: 'confirm-address',
    async open(app) {
      await app.tap('Caregivers');
      await enterInvitation(app, LONG_EMAIL);
    },
  },
  { name: 'care-plan', open: createTapSequence('Caregivers', /^Your care plan/) },
  {
    name: 'preview',
    seed: { historyDays: 3 },
    open: createTapSequence('Caregivers', 'Invite a caregiver', 'Preview what they see'),
  },
  {
    name: 'onboarding',
    seed: { profile: null, patients: [createPatientSeed()] },
    open: app => expect(app.getText('invited as a caregiver')).toBeVisible(),
  },
  defineCaregiverScene('home', {}, app => expect(app.getText('Sample Patient')).toBeVisible()),
  defineCaregiverScene('patient', { shareMeds: true, shareSymptoms: true }, openPatient),
  defineCaregiverScene(
    'guide',
    { profile: LONG_PROFILE },
    createTapSequence(/Care plan, emergency guide/, /^Emergency guide/),
  ),
  defineCaregiverScene('chat', { profile: LONG_PROFILE }, openPatient, askFirstQuestion),
  defineCaregiverScene('settings', {}, createTapSequence('Settings')),
];
