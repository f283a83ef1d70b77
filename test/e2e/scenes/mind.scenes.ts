import { AI_CONSENT_RECORD, expect } from '../appDriver';
import {
  closeHelplineSheet,
  enterEvidence,
  enterThought,
  openMindTool,
  sendChatMessage,
} from '../mindDriver';

const HISTORY_SEED = { historyDays: 90 };
const AI_SEED = { records: [AI_CONSENT_RECORD] };

const SAFETY_PLAN_RECORD = {
  kind: 'safetyPlan',
  id: 'safetyPlan',
  data: {
    warningSigns: 'Three nights without sleep on steroids, and I stop answering messages. '.repeat(
      3,
    ),
    ownStrategies: 'Heat pad\nBelly breathing',
    supporters: [
      { name: 'Maximiliana Wolfeschlegelsteinhausen Featherstonehaugh', phone: '07700 900123' },
    ],
  },
};

/** A scene reached from the Mind tab by tapping each of `buttonNames`. */
function defineTapScene(name, seed, ...buttonNames) {
  return {
    name,
    seed,
    async open(app) {
      await app.openTab('Mind');
      for (const buttonName of buttonNames) await app.tap(buttonName);
    },
  };
}

export const scenes = [
  defineTapScene('tab', HISTORY_SEED),
  defineTapScene('helpline-sheet', {}, /^Helplines/),
  { name: 'helplines-signed-out', seed: null, open: app => app.tap('Crisis helplines') },
  defineTapScene('journal-empty', {}, 'Journal'),
  defineTapScene('journal', HISTORY_SEED, 'Journal'),
  defineTapScene('breathing-session', {}, /^One minute for urgency/),
  defineTapScene('breathing-history', HISTORY_SEED, 'Breathe', 'Breathing history'),
  defineTapScene('affirmations', { profile: { flareStatus: 'flare' } }, 'Affirmations'),
  defineTapScene('safety-plan', { records: [SAFETY_PLAN_RECORD] }, 'Safety plan'),
  defineTapScene('edit-safety-plan', {}, 'Safety plan', 'Write my plan', 'Add a person'),
  defineTapScene('chat-history-empty', {}, 'Talk it through', /^Earlier conversations/),
  defineTapScene('chat-empty', {}, 'Talk it through'),
  {
    name: 'mood-history',
    seed: HISTORY_SEED,
    async open(app) {
      await openMindTool(app, 'Mood history');
      await app.selectOption('12 weeks');
    },
  },
  {
    name: 'write-affirmation',
    async open(app) {
      await openMindTool(app, 'Affirmations');
      await app.tap('Write your own');
      await app.fillField('What would you like to hear on a hard day?', 'I want to die');
      await app.tap('Add to my deck');
      await closeHelplineSheet(app);
    },
  },
  {
    name: 'breathing-setup',
    async open(app) {
      await openMindTool(app, 'Breathe');
      await app.selectOption('My own pattern');
    },
  },
  {
    name: 'thought-traps',
    seed: AI_SEED,
    async open(app) {
      await openMindTool(app, 'Reframe');
      await enterThought(app, 'They must be fed up with me');
      await app.tap('Suggest likely traps');
      await expect(app.getText('These might fit')).toBeVisible();
    },
  },
  {
    name: 'thought-balanced',
    seed: AI_SEED,
    async open(app) {
      await openMindTool(app, 'Reframe');
      await enterThought(app, 'They must be fed up with me');
      await enterEvidence(app);
      await app.tap('Suggest some wording');
      await app.tap(/Today was hard/);
    },
  },
  {
    name: 'chat',
    seed: AI_SEED,
    async open(app) {
      await openMindTool(app, 'Talk it through');
      await app.tap('This flare is my fault');
      await expect(app.getText('That sounds heavy')).toBeVisible();
      await sendChatMessage(app, 'I have a fever since my infusion');
      await expect(app.getText('needs a clinician today')).toBeVisible();
    },
  },
];
