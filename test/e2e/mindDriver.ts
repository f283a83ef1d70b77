import { expect } from './appDriver';

export async function openMindTool(app, name) {
  await app.openTab('Mind');
  await app.tap(name);
}

/** Answers the first three steps of a thought record, which leads to the thinking traps. */
export async function enterThought(app, thought) {
  await app.fillField('What happened', 'I cancelled dinner because of cramps');
  await app.tap('Continue');
  await app.selectOption('Guilty');
  await app.tap('Increase Strength');
  await app.tap('Continue');
  await app.fillField('The thought', thought);
  await app.tap('Continue');
}

/** Leads from the thinking traps to the balanced thought. */
export async function enterEvidence(app) {
  await app.selectOption('Mind reading');
  await app.tap('Continue');
  await app.fillField("What doesn't fit", 'They suggested another date');
  await app.tap('Continue');
  await expect(app.getField('A fairer thought')).toBeVisible();
}

export async function sendChatMessage(app, text) {
  await app.fillField('Message', text);
  await app.tap('Send');
}

export async function closeHelplineSheet(app) {
  await app.tap('Close');
  await expect(app.getButton('Close')).toBeHidden();
}
