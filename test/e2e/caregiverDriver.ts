import { CARE_PLAN_TEXT, createSharedRecords } from '../support/caregiving';
import { createUniqueEmail } from '../support/controlApi';
import { AI_CONSENT_RECORD, expect } from './appDriver';

export function createPatientSeed(overrides = {}) {
  return {
    email: createUniqueEmail('patient'),
    records: [...createSharedRecords(), AI_CONSENT_RECORD],
    ...overrides,
  };
}

export async function finishCaregiverOnboarding(app) {
  await app.selectOption('I understand, and I am 16 or over');
  await app.tap('Start using Evengut');
}

export async function openPatient(app) {
  await app.tap(/Care plan, emergency guide/);
  await expect(app.getText(CARE_PLAN_TEXT)).toBeVisible();
}

/** Starts on the hub and stops at the confirmation of the address. */
export async function enterInvitation(app, email) {
  await app.tap('Invite a caregiver');
  await app.fillField('Their email address', email);
  await app.tap('Continue');
}

export async function askFirstQuestion(app) {
  await app.tap(/^Ask a question/);
  await app.tap('How can I help on a bad day?');
  await app.tap('Use AI');
  await expect(app.getText('Their care plan is the best place to start.')).toBeVisible();
}
