import { addLocalDays, toLocalDate } from '../../domain/time/localTime';
import { createMeasurement } from '../../domain/weight/units';

export function getDateDaysAgo(dayCount) {
  return addLocalDays(toLocalDate(new Date()), -dayCount);
}

export function createWeightRecord(daysAgo, kg, overrides = {}) {
  const at = `${getDateDaysAgo(daysAgo)}T07:30:00`;
  return { kind: 'weight', data: { at, ...createMeasurement(kg, 'kg'), ...overrides } };
}

export function createSettingsRecord(kind, data) {
  return { kind, id: kind, data };
}

export function getWeightChart(app) {
  return app.page.getByRole('img', { name: /^Weight chart/ });
}

export async function openWeightOptions(app) {
  await app.openTab('Weight');
  await app.tap('Weight options');
}

export async function openImport(app) {
  await openWeightOptions(app);
  await app.tap(/^Import readings/);
}

export async function chooseImportFile(app, text, name = 'history.csv') {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(/^Choose (a|another) file/);
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
