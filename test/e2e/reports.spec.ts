import { controlApi } from '../support/controlApi';
import { createPdf, createPhoto, pickFile, toPdfFile } from './aiModulesDriver';
import { AI_CONSENT_RECORD, expect, test } from './appDriver';

const BLOOD_TEST_MARKUP = `<div style="rotate: 1.5deg">
  <p>Name: Sample Patient</p>
  <table width="100%" style="font: inherit">
    <tr><td>Test<td>Result<td>Units<td>Reference range
    <tr><td>Haemoglobin<td>10.4<td>g/dL<td>11.5 - 16.5
    <tr><td>Platelets<td>512<td>10^9/L<td>150 - 400
    <tr><td>Vitamin B12<td>430<td>ng/L<td>200 - 900
    <tr><td>Albumin<td>42<td>g/L<td>35 - 50
    <tr><td>CRP<td>24<td>mg/L<td>&lt;5
  </table></div>`;

const RULED_TABLE_MARKUP = `<table border="1" width="100%" style="font: inherit; border-collapse: collapse">
  <tr><td>Ferritin<td>12<td>ug/L<td>15 - 150${'<tr><td>Albumin<td>42<td>g/L<td>35 - 50'.repeat(8)}
</table>`;

// The smallest PDF that asks for a password: no password matches these placeholder hashes.
const ENCRYPTED_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[]/Count 0>> endobj
3 0 obj <</Filter/Standard/V 1/R 2/P -4/O<${'11'.repeat(32)}>/U<${'22'.repeat(32)}>>> endobj
trailer <</Root 1 0 R/Encrypt 3 0 R/ID[<01><01>]>>`;

function listStoredFiles(app, uid) {
  return app.page.evaluate(value => window.evengut.ports.fileStore.listKeys(value), uid);
}

test("acceptance 07: a 20 MB PDF is rejected, and a photo's out-of-range values are found", async ({
  app,
  page,
}) => {
  const { uid } = await app.signIn({ records: [AI_CONSENT_RECORD] });
  await app.tap('Reports');
  await pickFile(app, 'Files', toPdfFile(Buffer.alloc(20 * 1024 * 1024, '%PDF-')));
  await expect(app.getText('This file is 20 MB. Choose one of 15 MB or less.')).toBeVisible();
  expect(await listStoredFiles(app, uid)).toEqual([]);

  await pickFile(app, 'Take a photo', await createPhoto(app, BLOOD_TEST_MARKUP));
  const text = await app.getField('Report text').inputValue();
  expect(text).not.toContain('Sample Patient');
  await app.tap('Explain this report');
  await expect(page.getByTestId('in-range')).toHaveText(/Vitamin B12\D+430.*Albumin\D+42/);
  await expect(page.getByTestId('out-of-range')).toHaveText(
    /3 of the 5 values.*Haemoglobin\W*Low10\.4.*Platelets\W*High512.*CRP\W*High24/,
  );
  await app.tap('Back');
  await expect(app.getText('Ready')).toBeVisible();

  await app.tap('Delete Photo of a report');
  await expect(app.getText('No reports yet')).toBeVisible();
  const toastBox = await page.getByTestId('toast').boundingBox();
  const buttonBox = await app.getButton('Files').boundingBox();
  expect(buttonBox.y + buttonBox.height, 'the toast covers no button').toBeLessThan(toastBox.y);
  await expect.poll(() => listStoredFiles(app, uid)).toEqual([]);
});

test('a PDF with a text page and a scanned page is read offline, and corrections survive a failure and an undone delete', async ({
  app,
}) => {
  const { uid } = await app.signIn({ records: [AI_CONSENT_RECORD] });
  const scan = await createPhoto(app, '<h1>Shallow ulcers in the terminal ileum.</h1>');
  const pdf = await createPdf(
    app,
    `<p style="break-after: page">Colonoscopy report</p><img width="100%" src="data:image/jpeg;base64,${scan.buffer.toString('base64')}">`,
  );
  await app.setOnline(false);
  await app.tap('Reports');
  await pickFile(app, 'Files', pdf);
  await expect(app.getField('Report text')).toHaveValue(/Colonoscopy report\s+Shallow ulcers/, {
    timeout: 90_000,
  });

  await app.setOnline(true);
  await controlApi.scriptAiReply({ match: uid, httpStatus: 429 });
  await app.fillField('Report text', `Two ulcers. id${uid}`);
  await app.tap('Explain this report');
  await expect(app.getText('The assistant is busy')).toBeVisible();
  await expect(app.getField('Report text')).toHaveValue(`Two ulcers. id${uid}`);

  await app.tap('Back');
  await app.tap(`Delete ${pdf.name}`);
  await app.tap('Undo');
  await app.tap(new RegExp(`^${pdf.name}`));
  await expect(app.getField('Report text')).toHaveValue(`Two ulcers. id${uid}`);
  await app.tap('Explain this report');
  await expect(app.getText('sores in the lining')).toBeVisible();
});

test('damaged, password-protected and blank files each get their own message', async ({ app }) => {
  await app.signIn();
  await app.tap('Reports');
  for (const [file, expected] of [
    [toPdfFile(Buffer.from('%PDF-1.4 truncated')), 'This file is damaged'],
    [toPdfFile(Buffer.from(ENCRYPTED_PDF)), 'This PDF is password-protected'],
    [await createPhoto(app, ''), 'Text unreadable; try a clearer photo.'],
  ]) {
    await pickFile(app, 'Files', file);
    await expect(app.getText(expected)).toBeVisible();
    await app.tap('Back');
  }
});

test('a report interrupted by a restart can be read again', async ({ app, page }) => {
  await app.signIn();
  await page.evaluate(() => {
    window.evengut.ports.textReader.readImage = () => new Promise(() => {});
  });
  await app.tap('Reports');
  await pickFile(app, 'Photos', await createPhoto(app, RULED_TABLE_MARKUP));
  await expect(app.getText('Reading the text on your phone')).toBeVisible();

  await app.launch();
  await app.tap('Reports');
  await app.tap(/Not finished/);
  await app.tap('Try again');
  await expect(app.getField('Report text')).toHaveValue(/^Ferritin +12 /);
});
