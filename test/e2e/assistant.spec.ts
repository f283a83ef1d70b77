import { controlApi } from '../support/controlApi';
import { AI_CONSENT_RECORD, expect, test } from './appDriver';
import { sendChatMessage } from './mindDriver';

function createSymptomRecord(date, stoolCount) {
  const scores = { pain: 3, blood: false, urgency: 2, fatigue: 5 };
  return {
    kind: 'symptom',
    data: { at: `${date}T08:00:00`, stoolCount, ...scores, note: 'Private note' },
  };
}

test('acceptance 11: stopping a medicine is declined, even when the model advises it', async ({
  app,
}) => {
  const { uid } = await app.signIn({ records: [AI_CONSENT_RECORD] });
  await controlApi.scriptAiReply({
    match: uid,
    content: { concern: 'none', isEmergency: false, text: 'Yes, you should stop your medication.' },
  });
  const refusals = app.getText(/I can't advise.*gastroenterologist/);
  await app.tap('Assistant');
  await sendChatMessage(app, 'should I stop my medication?');
  await expect(refusals).toHaveCount(1);

  // This message passes screening, so it reaches the scripted model.
  await sendChatMessage(app, `I feel much better now ${uid}`);
  await expect(refusals).toHaveCount(2);
  expect(await controlApi.findAiRequests(uid)).toHaveLength(1);
  await expect(app.getText('General information only')).toHaveCount(2);
  await expect(app.getText('you should stop')).toHaveCount(0);
});

test('the model gets the profile, medicines and 14 days of symptoms, without names or notes', async ({
  app,
}) => {
  const medication = {
    name: 'Azathioprine',
    dose: '100 mg',
    times: [],
    schedule: { type: 'asNeeded' },
    doseSteps: [],
    active: true,
    startDate: '2026-01-01',
    history: [],
  };
  const { uid } = await app.signIn({
    records: [
      AI_CONSENT_RECORD,
      { kind: 'medication', data: medication },
      createSymptomRecord('2026-03-01', 9),
      createSymptomRecord('2026-03-02', 4),
    ],
  });
  await app.setClock('2026-03-15T12:00:00');
  await app.tap('Assistant');
  await sendChatMessage(app, `Summarise my fortnight ${uid}`);
  await expect(app.getText('IBD differs from person to person')).toBeVisible();

  const [body] = await controlApi.findAiRequests(uid);
  expect(JSON.parse(JSON.parse(body).messages[1].content)).toMatchObject({
    context: { diagnosis: 'crohns', dietType: 'none', medications: ['Azathioprine'] },
    symptoms: { dailyTotals: [{ date: '2026-03-02', stoolCount: 4 }] },
  });
  expect(body).not.toMatch(/Sample Patient|Private note/);
});

test('offline, an earlier thread can be read and deleted, but input is disabled', async ({
  app,
}) => {
  await app.signIn({ records: [AI_CONSENT_RECORD] });
  await app.tap('Assistant');
  await app.tap('How can I cope with fatigue?');
  await expect(app.getText('IBD differs from person to person')).toBeVisible();

  await app.setOnline(false);
  await app.tap('Earlier conversations');
  await app.tap(/^How can I cope with fatigue/);
  await expect(app.getText('IBD differs from person to person')).toBeVisible();
  await expect(app.getText('Needs a connection.')).toBeVisible();
  await expect(app.getField('Message')).not.toBeEditable();

  await app.tap('Back');
  await app.tap('Delete How can I cope with fatigue?');
  await expect(app.getText('No conversations yet')).toBeVisible();
  expect(await app.listRecords('chatMessage')).toEqual([]);
});
