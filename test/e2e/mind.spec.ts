import { controlApi } from '../support/controlApi';
import { AI_CONSENT_RECORD, expect, test } from './appDriver';
import { enterEvidence, enterThought, openMindTool, sendChatMessage } from './mindDriver';

async function restartOffline(app) {
  await app.signIn();
  await app.setOnline(false);
  await app.page.route(
    url => url.hostname === '127.0.0.1',
    route => route.abort(),
  );
  await app.launch();
}

test("offline, helplines open in two taps and keep a traveller's country", async ({ app }) => {
  await restartOffline(app);
  await openMindTool(app, /^Helplines/);
  await expect(app.getButton('Call 116 123')).toBeInViewport();

  await app.tap(/^Change country/);
  await app.tap(/^Where you are now/);
  await app.fillField('Search countries', 'spa');
  await app.tap('Spain');
  await expect(app.getButton('Call 024').first()).toBeVisible();
  await app.launch();
  await app.tap('SOS');
  await expect(app.getButton('Call 112 (Spain)')).toBeInViewport();
});

test('offline, a thought record survives a restart and is pinned, edited and exported', async ({
  app,
}) => {
  await restartOffline(app);
  await openMindTool(app, 'Reframe');
  await enterThought(app, 'They are <b>fed up</b> with me');
  await enterEvidence(app);
  await app.launch();
  await openMindTool(app, 'Reframe');
  await expect(app.getText('What did they actually say or do?')).toBeVisible();
  await app.fillField('A fairer thought', 'They still want to see me');
  await app.tap('Continue');
  await app.tap('Decrease Strength now');
  await app.tap('Save');
  await expect(app.getText('Guilty: 55 before, 50 after')).toBeVisible();

  await app.tap('Pin');
  await app.selectOption('Pinned');
  await app.tap('Edit entry');
  await app.fillField('What happened', 'I cancelled lunch');
  for (const stepNumber of [2, 3, 4, 5, 6, 7]) {
    await app.tap('Continue');
    await expect(
      app.page.getByRole('progressbar', { name: `Step ${stepNumber} of 7` }),
    ).toBeVisible();
  }
  await app.tap('Save');
  await app.tap('Export as PDF');
  await expect(app.getSharedDocument()).toContainText(
    /1 entry.*I cancelled lunch.*<b>fed up<\/b>/s,
  );
});

test('a draft keeps the feeling that a mood check-in chose', async ({ app, page }) => {
  await app.signIn();
  await openMindTool(app, 'Ashamed');
  await app.fillField('What happened', 'My bag leaked');
  await app.tap('Continue');
  await app.tap('Back');
  await app.tap('Reframe');
  await expect(page.getByRole('radio', { name: 'Ashamed' })).toBeChecked();
});

test('a suicidal thought opens the helplines and is never reframed', async ({ app }) => {
  await restartOffline(app);
  await openMindTool(app, 'Low');
  await enterThought(app, 'Everyone would be better off without me');
  await expect(app.getButton('Call 116 123')).toBeInViewport();
  await app.tap('Close');
  await expect(app.getField('The thought')).toHaveValue('Everyone would be better off without me');
});

test('offline, a breathing exercise moves, pulses and is kept with its rating', async ({
  app,
  page,
}) => {
  await restartOffline(app);
  await openMindTool(app, /^One minute for urgency/);
  const getDiscWidth = async () => (await page.getByTestId('breathing-disc').boundingBox()).width;
  const firstWidth = await getDiscWidth();
  await expect.poll(async () => Math.abs((await getDiscWidth()) - firstWidth)).toBeGreaterThan(20);
  await expect
    .poll(() => page.evaluate(() => window.evengut.ports.haptics.pulseCounts.slice(0, 2)))
    .toEqual([1, 2]);

  await app.setClock(Date.now() + 60_000);
  await app.selectOption('Calm');
  await app.tap('Done');
  await app.tap('Breathe');
  await app.tap('Breathing history');
  await expect(app.getText('One minute for urgency · 1:00')).toBeVisible();
  await expect(app.getText('After: Calm')).toBeVisible();
});

test('offline, cards are swiped, hidden, favourited and written', async ({ app, page }) => {
  await restartOffline(app);
  await openMindTool(app, 'Worn out');
  const { x, y, width, height } = await page.getByTestId('affirmation-card').boundingBox();
  await page.mouse.move(x + width - 20, y + height - 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height - 20, { steps: 8 });
  await page.mouse.up();
  await expect(app.getText('2 of 16')).toBeVisible();

  await app.tap('Hide this card');
  await expect(app.getText('2 of 15')).toBeVisible();
  await app.tap('Add to favourites');
  await app.tap(/^Deck/);
  await app.selectOption('Favourites');
  await expect(app.getText('1 of 1')).toBeVisible();

  await app.tap('Write your own');
  await app.fillField('What would you like to hear on a hard day?', 'Tea first');
  await app.tap('Add to my deck');
  await expect(page.getByTestId('affirmation-card')).toContainText('Tea first');
});

test('the safety plan is written from the helpline sheet and has callable contacts', async ({
  app,
}) => {
  await app.signIn();
  await openMindTool(app, "Can't cope");
  await app.tap('My safety plan');
  await app.tap('Write my plan');
  await app.tap('Add a person');
  await app.fillField('Person 1: name', 'Ash');
  await app.fillField('Person 1: phone', '07700 900123');
  await app.tap('Add a professional');
  await app.tap('Save');
  await expect(app.getButton('Call Ash')).toBeVisible();
  await app.syncNow();
  expect(await app.listRecords('safetyPlan')).toMatchObject([{ syncState: 'synced' }]);
});

test('an overdose in the chat shows the ambulance first', async ({ app, page }) => {
  await app.signIn();
  await openMindTool(app, 'Talk it through');
  await sendChatMessage(app, 'I took 40 paracetamol');
  const sheet = page.getByRole('dialog', { name: 'Get help now' });
  await expect(sheet.getByRole('button', { name: /^Call/ }).first()).toHaveAccessibleName(
    'Call ambulance: 999',
  );
});

test('a failed reply is retried, and the conversation reopens after a restart', async ({ app }) => {
  const { uid } = await app.signIn({ records: [AI_CONSENT_RECORD] });
  await controlApi.scriptAiReply({ match: uid, httpStatus: 500 });
  await openMindTool(app, 'Talk it through');
  await sendChatMessage(app, `I feel useless ${uid}`);
  await expect(app.getText("isn't available right now")).toBeVisible();
  await app.tap('Try again');
  await expect(app.getText('That sounds heavy')).toBeVisible();

  await app.launch();
  await openMindTool(app, 'Talk it through');
  await app.tap('Earlier conversations');
  await app.tap(/^I feel useless/);
  await expect(app.getText('That sounds heavy')).toBeVisible();
});

test('a long fairer thought leaves the last rating on screen', async ({ app }) => {
  await app.signIn();
  await openMindTool(app, 'Reframe');
  await enterThought(app, 'They must be fed up with me');
  await enterEvidence(app);
  await app.fillField('A fairer thought', 'They still want to see me. '.repeat(70));
  await app.tap('Continue');
  await expect(app.getButton('Decrease Strength now')).toBeInViewport();
});

test('a long word wraps inside an own card', async ({ app }) => {
  const text = `S${'o'.repeat(80)} tired`;
  await app.signIn();
  await openMindTool(app, 'Okay');
  await app.tap('Write your own');
  await app.fillField('What would you like to hear on a hard day?', text);
  await app.tap('Add to my deck');
  await expect(app.page.getByTestId('affirmation-card').getByText(text)).toBeInViewport({
    ratio: 1,
  });
});
