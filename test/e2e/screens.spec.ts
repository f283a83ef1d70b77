// Audits every scene in scenes/ for accessibility and SOS. With SCREENSHOTS=1 it also saves pictures.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './appDriver';

const SCREENSHOT_DIRECTORY = '.dev/screenshots';
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const TALL_VIEWPORT = { width: 390, height: 1700 };

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#panel')
    // Phones scroll by touch and screen-reader gesture; this rule is about keyboards on the web.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

async function saveScreenshots(page, baseName) {
  for (const viewport of [TALL_VIEWPORT, ...VIEWPORTS]) {
    await page.setViewportSize(viewport);
    // Layout callbacks and sheet animations follow a resize.
    await page.waitForTimeout(400);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${baseName}-${viewport === TALL_VIEWPORT ? 'tall' : viewport.width}.png`,
    });
  }
}

for (const fileName of readdirSync('test/e2e/scenes')) {
  const feature = fileName.replace('.scenes.ts', '');
  for (const { name, seed, open } of createRequire(__filename)(`./scenes/${fileName}`).scenes) {
    test(`screen ${feature}/${name} is accessible and offers SOS`, async ({ app, page }) => {
      await (seed === null ? app.launch() : app.signIn(seed));
      await open?.(app);
      await expect(page.getByTestId('loading')).toHaveCount(0);

      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        if (process.env.SCREENSHOTS)
          await saveScreenshots(page, `${feature}/${name}-${colorScheme}`);
        expect.soft(await listSeriousViolations(page)).toEqual([]);
      }
      await expect(
        app
          .getButton('SOS')
          .or(page.getByRole('heading', { name: 'Emergency card' }))
          .first(),
      ).toBeInViewport();
    });
  }
}
