import { CARE_PLAN_TEXT, INFUSION_DRUG, MEDICINE_NAME, SYMPTOM_NOTE } from '../support/caregiving';
import { controlApi, createUniqueEmail } from '../support/controlApi';
import { expect, test } from './appDriver';
import {
  askFirstQuestion,
  createPatientSeed,
  enterInvitation,
  finishCaregiverOnboarding,
  openPatient,
} from './caregiverDriver';

/** Leaves the patient on the hub and the caregiver on the patient's screen. */
async function openLinkedApps(patientApp, caregiverApp, sharing = {}) {
  const seed = createPatientSeed(sharing);
  await caregiverApp.signIn({ profile: null, patients: [seed] });
  await finishCaregiverOnboarding(caregiverApp);
  await openPatient(caregiverApp);
  await patientApp.signIn({ email: seed.email });
  await patientApp.tap('Caregivers');
  await expect(patientApp.getText('Has access')).toBeVisible();
}

async function revokeCaregiver(app) {
  await app.tap('Remove access');
  await app.tap('Remove');
  await expect(app.getText('Nobody has access')).toBeVisible();
}

test('acceptance 09: a caregiver invited with medicines hidden sees the care plan and no medicines', async ({
  app,
  secondApp,
}) => {
  const email = createUniqueEmail('caregiver');
  await app.signIn(createPatientSeed());
  await app.tap('Caregivers');
  await app.tap(/^Your care plan/);
  await app.fillField('Care plan', 'Walk the dog for me.');
  await app.tap('Save');
  await enterInvitation(app, email.toUpperCase());
  await expect(app.page.getByRole('dialog').getByText(email, { exact: true })).toBeVisible();
  await app.tap('Send invitation');
  await expect(app.getButton('Remove invitation')).toBeVisible();

  await secondApp.launch();
  await secondApp.signInWithMailedCode(email);
  await finishCaregiverOnboarding(secondApp);
  await secondApp.tap(/^Sample Patient/);
  await expect(secondApp.getText('Walk the dog for me.')).toBeVisible();
  await expect(secondApp.phone).not.toContainText(new RegExp(`${MEDICINE_NAME}|${INFUSION_DRUG}`));
});

test('acceptance 10: after a revoke, the next refresh shows "Access removed."', async ({
  app,
  secondApp,
}) => {
  await openLinkedApps(app, secondApp);
  await revokeCaregiver(app);
  await secondApp.tap('Refresh');
  await expect(secondApp.getText('Access removed.')).toBeVisible();
  await expect(secondApp.phone).not.toContainText(
    new RegExp(`${CARE_PLAN_TEXT}|Sample Patient|Penicillin`),
  );
});

test('a question after a revoke clears the conversation, which was never stored', async ({
  app,
  secondApp,
}) => {
  await openLinkedApps(app, secondApp);
  await askFirstQuestion(secondApp);
  await revokeCaregiver(app);
  await secondApp.fillField('Message', 'What else?');
  await secondApp.tap('Send');
  await expect(secondApp.getText('Access removed.')).toBeVisible();
  await expect(secondApp.phone).not.toContainText(/bad day|Sample Patient/);
  expect(await secondApp.listRecords('chatMessage')).toEqual([]);
});

test('a lost connection looks like a revoke on neither phone', async ({ app, secondApp }) => {
  await openLinkedApps(app, secondApp);
  await app.setOnline(false);
  await app.tap('Remove access');
  await app.tap('Remove');
  await expect(app.getText('Not removed yet')).toBeVisible();
  await expect(app.getText('Has access')).toBeVisible();

  await secondApp.setOnline(false);
  await expect(secondApp.getText('Needs a connection.')).toBeVisible();
  await expect(secondApp.phone).not.toContainText('Access removed.');
});

test('turning a switch off removes that data at the next refresh', async ({ app, secondApp }) => {
  await openLinkedApps(app, secondApp, { shareMeds: true, shareSymptoms: true });
  await expect(secondApp.getText(MEDICINE_NAME)).toBeVisible();
  const medicineSwitch = app.page.getByRole('switch', { name: 'Share medicines' });
  await medicineSwitch.click();
  await expect(medicineSwitch).not.toBeChecked();
  await secondApp.tap('Refresh');
  await expect(secondApp.phone).not.toContainText(MEDICINE_NAME);
  await expect(secondApp.getText(SYMPTOM_NOTE)).toBeVisible();
});

test('a patient can care for several people', async ({ app }) => {
  const patients = ['First Friend', 'Second Friend'].map(displayName =>
    createPatientSeed({ profile: { displayName, allergies: [`${displayName} allergy`] } }),
  );
  await app.signIn({ patients });
  await app.tap('Caregivers');
  await app.tap(/^People you care for/);
  for (const { profile } of patients) {
    await app.tap(new RegExp(`^${profile.displayName}`));
    await expect(app.getText(profile.allergies[0])).toBeVisible();
    await app.tap('Back');
  }
});

test('someone invited during patient onboarding can switch role and back', async ({ app }) => {
  const { email } = await app.signIn({ profile: null });
  await app.tap("I'm here as a caregiver");
  await expect(app.getText('There is no invitation')).toBeVisible();
  await controlApi.seedAccount({ email, profile: null, patients: [createPatientSeed()] });
  await app.tap("I'm here as a caregiver");
  await app.tap("I have Crohn's or colitis myself");
  await expect(app.getField('Your name')).toBeVisible();
});

test("a caregiver's country syncs to a second phone and sets its emergency number", async ({
  app,
  secondApp,
}) => {
  const { email } = await app.signIn({ profile: null, patients: [createPatientSeed()] });
  await app.tap('Country: United Kingdom');
  await app.fillField('Search countries', 'Australia');
  await app.tap('Australia');
  await finishCaregiverOnboarding(app);
  await expect(app.getText('People you care for')).toBeVisible();
  await app.syncNow();

  await secondApp.signIn({ email, profile: null });
  await expect(secondApp.getText('People you care for')).toBeVisible();
  await secondApp.tap('SOS');
  await secondApp.tap(/^Emergency guide for Sample Patient/);
  await expect(secondApp.getButton('Call IBD nurse line')).toBeVisible();
  await expect(secondApp.getButton('Call 000 (Australia)')).toBeVisible();
});
