import { FORTNIGHTLY } from '../support/dailyCareData';
import { expect, test } from './appDriver';
import {
  createMedicationRecord,
  listNotificationTexts,
  openMedicationForm,
  setNotificationPermissions,
} from './dailyCareDriver';

async function takeDueDoseOnHome(app) {
  await app.signIn({ records: [createMedicationRecord()] });
  await app.setClock('2026-06-01T08:10:00');
  await app.tap('Taken: Azathioprine');
}

test('acceptance 03: offline, SOS shows name, diagnosis, medicines and emergency contact', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.setOnline(false);
  await openMedicationForm(app);
  await app.fillField('Name', 'aza');
  await app.tap(/^Azathioprine/);
  await app.fillField('Dose', '100 mg');
  await app.tap('Save');
  await expect(app.getText('100 mg · Every day at 08:00')).toBeVisible();
  await app.tap('Back');
  await app.tap('Infusions');
  await app.tap('Add appointment');
  await app.pickDateTime('When, date', '2026-06-10');
  await app.fillField('Medicine', 'Entyvio');
  await app.tap('Save');
  await expect(app.getButton('Mark as stopped: Entyvio')).toBeVisible();

  await app.launch();
  await app.tap('SOS');
  for (const text of [
    'Sample Patient',
    "Crohn's disease",
    'Azathioprine, 100 mg',
    'Entyvio, by infusion',
    'Sample Contact',
  ]) {
    await expect(page.getByTestId('screen-Sos')).toContainText(text);
  }
});

test('acceptance 04: an 08:00 dose reminds the next day and is missed at 10:01', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.setClock('2026-06-01T15:00:00');
  await openMedicationForm(app);
  await app.fillField('Name', 'Mesalazine');
  await app.pickDateTime('Time 1', '08:00');
  await app.tap('Save');
  await expect.poll(() => listNotificationTexts(app, 'scheduled')).toHaveLength(48);

  await app.setClock('2026-06-02T08:00:00');
  await expect
    .poll(() => listNotificationTexts(app, 'delivered'))
    .toEqual(['Your 08:00 dose is due.']);
  await expect(page.getByTestId('dose-row')).toContainText('Due');
  await app.setClock('2026-06-02T10:01:00');
  await expect(page.getByTestId('dose-row')).toContainText('Missed');
});

test('a dose taken on Home can be undone and skipped from the centre button', async ({
  app,
  page,
}) => {
  await takeDueDoseOnHome(app);
  await expect(page.getByTestId('next-dose')).toContainText('Tomorrow');
  await app.openTab('Log something');
  await app.tap(/^Dose/);
  await app.tap('Undo: Azathioprine, 08:00');
  await app.tap('Skip: Azathioprine, 08:00');
  await expect(page.getByTestId('dose-row')).toContainText('Skipped');
});

test('a double tap on Home does not mark the following dose', async ({ app, page }) => {
  const followingMedication = createMedicationRecord({ name: 'Prednisolone', times: ['09:00'] });
  await app.signIn({ records: [createMedicationRecord(), followingMedication] });
  await app.setClock('2026-06-01T08:10:00');
  await app.getButton('Taken: Azathioprine').hover();
  const { x, y } = await app.getButton('Taken: Azathioprine').boundingBox();
  const session = await page.context().newCDPSession(page);
  // Both taps have this timestamp, however long the page takes to render between them.
  const touch = {
    x: x + 20,
    y: y + 20,
    timestamp: Date.now() / 1000,
    button: 'left',
    clickCount: 1,
  };
  async function sendTap() {
    await session.send('Input.dispatchMouseEvent', { ...touch, type: 'mousePressed' });
    await session.send('Input.dispatchMouseEvent', { ...touch, type: 'mouseReleased' });
  }

  await sendTap();
  await expect(app.getButton('Taken: Prednisolone')).toBeVisible();
  await sendTap();
  expect(await app.listRecords('doseLog')).toHaveLength(1);
});

test('opening SOS closes a toast, which would cover the emergency call button', async ({
  app,
  page,
}) => {
  await takeDueDoseOnHome(app);
  await expect(page.getByTestId('toast')).toBeVisible();
  await app.tap('SOS');
  // The timeout is shorter than the toast's own duration.
  await expect(page.getByTestId('toast')).toBeHidden({ timeout: 4000 });
});

test('stopping a medicine cancels its reminders, and Undo restores them', async ({ app }) => {
  await app.signIn({ records: [createMedicationRecord()] });
  await app.tap('Medications');
  await app.tap(/^Azathioprine/);
  await app.tap('Mark as stopped');
  await expect.poll(() => listNotificationTexts(app, 'scheduled')).toEqual([]);
  await app.tap('Undo');
  await expect.poll(() => listNotificationTexts(app, 'scheduled')).toHaveLength(48);
});

test("an edit changes today's dose and leaves yesterday's", async ({ app, page }) => {
  await app.signIn({
    records: [createMedicationRecord({ times: ['16:00'], endDate: '2026-06-01' })],
  });
  await app.setClock('2026-06-01T12:00:00');
  await app.tap('Medications');
  await app.tap(/^Azathioprine/);
  await app.pickDateTime('Time 1', '17:50');
  await app.tap('Clear last day');
  await app.tap('Save');
  await expect(page.getByTestId('dose-row')).toContainText('17:50');
  await expect(page.getByTestId('medication-row')).not.toContainText('Last day');
  await app.tap('Previous day');
  await expect(page.getByTestId('dose-row')).toContainText('16:00');
});

test('a late injection offers to move the later dates', async ({ app }) => {
  await app.signIn({
    records: [createMedicationRecord({ name: 'Humira', schedule: FORTNIGHTLY })],
  });
  await app.setClock('2026-06-03T12:00:00');
  await app.tap('Medications');
  await app.tap(/^Taken late: Humira/);
  await app.tap('Move dates');
  await expect(app.getText('Dose day: 17 Jun 2026')).toBeVisible();
});

test('daily methotrexate is not saved until the prescription is checked', async ({ app }) => {
  await app.signIn();
  await openMedicationForm(app);
  await app.fillField('Name', 'Methotrexate');
  await app.tap('Save');
  await app.tap('Change it');
  await expect(app.getText('Not saved yet')).toBeVisible();
  expect(await app.listRecords('medication')).toEqual([]);
});

test('drug lookup adds labelled AI suggestions after consent', async ({ app }) => {
  await app.signIn();
  await app.tap('Medications');
  await app.tap('Look up a medicine');
  await app.fillField('Medicine', 'ond');
  await app.tap('Find more with AI');
  await app.tap('Use AI');
  await app.tap('Ondansetron AI-assisted');
  await expect(app.getText('Eases feeling and being sick.')).toBeVisible();
  await expect(app.getText('General information only')).toBeVisible();
});

test('Home says when notifications or exact alarms are blocked', async ({ app }) => {
  await app.signIn({ records: [createMedicationRecord()] });
  await setNotificationPermissions(app, { canNotify: false, canUseExactAlarms: true });
  await app.launch();
  await expect(app.getText('Notifications are blocked')).toBeVisible();
  await setNotificationPermissions(app, { canNotify: true, canUseExactAlarms: false });
  await app.launch();
  await expect(app.getText('Reminders may arrive late')).toBeVisible();
});

test('field report 16: Home says that reminders follow local time in a new time zone', async ({
  app,
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
  await app.signIn({ records: [createMedicationRecord()] });
  await app.setClock('2026-01-10T08:05:00');
  await app.tap('Taken: Azathioprine');
  await expect(page.getByTestId('next-dose')).toContainText('Tomorrow');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await app.setClock('2026-01-11T07:00:00');
  await expect(app.getText('Reminders now follow local time in Tokyo')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() =>
        Math.min(...window.evengut.ports.notifier.scheduled.get().map(({ timeMs }) => timeMs)),
      ),
    )
    .toBe(Date.parse('2026-01-11T08:00+09:00'));
});
