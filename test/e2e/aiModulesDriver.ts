import { AI_CONSENT_RECORD } from './appDriver';

export const PEANUT_ALLERGY_SEED = {
  profile: { allergies: ['Penicillin', 'Peanuts'] },
  records: [AI_CONSENT_RECORD],
};

async function renderMarkup(app, markup, capture) {
  const page = await app.page.context().newPage();
  await page.setViewportSize({ width: 1500, height: 1000 });
  await page.setContent(`<body style="margin: 80px; font: 32px/1.6 sans-serif">${markup}</body>`);
  const buffer = await capture(page);
  await page.close();
  return buffer;
}

export async function createPhoto(app, markup) {
  const buffer = await renderMarkup(app, markup, page => page.screenshot({ type: 'jpeg' }));
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function toPdfFile(buffer) {
  return { name: 'report.pdf', mimeType: 'application/pdf', buffer };
}

export async function createPdf(app, markup) {
  return toPdfFile(await renderMarkup(app, markup, page => page.pdf()));
}

export async function pickFile(app, buttonName, file) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(buttonName)]);
  await chooser.setFiles(file);
}
