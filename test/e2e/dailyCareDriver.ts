import { createMedicationData } from '../support/dailyCareData';

export function createMedicationRecord(overrides) {
  return { kind: 'medication', data: createMedicationData(overrides) };
}

export async function openMedicationForm(app) {
  await app.tap('Medications');
  await app.tap('Add medicine');
}

/** `state` is `scheduled` or `delivered`. */
export function listNotificationTexts(app, state) {
  return app.page.evaluate(
    name => window.evengut.ports.notifier[name].get().map(({ body }) => body.text),
    state,
  );
}

export function setNotificationPermissions(app, permissions) {
  return app.page.evaluate(
    value => window.evengut.ports.notifier.permissions.set(value),
    permissions,
  );
}

export async function choosePhoto(app, buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Library');
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
