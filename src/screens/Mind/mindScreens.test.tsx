import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fillField,
  openScreen,
  pressControl,
  queryButton,
  renderApp,
} from '../../../test/support/nativeApp';

const CRISIS_TEXT = 'Everyone would be better off if I was dead. ';

async function openMindScreen(routeName, params) {
  const app = await renderApp();
  await openScreen(routeName, params);
  return app;
}

describe('an own affirmation', () => {
  async function submitCard(text) {
    const app = await openMindScreen('WriteAffirmation');
    await fillField('What would you like to hear on a hard day?', text);
    await pressControl('Add to my deck');
    return app;
  }

  test('a suicidal statement is not added to the deck', async () => {
    const { store } = await submitCard(CRISIS_TEXT);
    expect(screen.getByText(/We haven't made this a card/)).toBeOnTheScreen();
    expect(await store.list('customAffirmation')).toEqual([]);
  });

  test('a suicidal statement over the length limit opens the helplines', async () => {
    await submitCard(CRISIS_TEXT.repeat(10));
    expect(await screen.findByText('Call 116 123')).toBeOnTheScreen();
  });
});

describe('the safety plan', () => {
  async function savePlan(warningSigns) {
    const app = await openMindScreen('SafetyPlan');
    await pressControl('Write my plan');
    await fillField("1. How I know I'm slipping", warningSigns);
    await pressControl('Save');
    return app;
  }

  test('a suicidal thought is saved as a warning sign', async () => {
    const { store } = await savePlan('I want to die');
    expect((await store.get('safetyPlan')).data.warningSigns).toBe('I want to die');
  });

  test('a plan that was saved blank still counts as unwritten', async () => {
    await savePlan('');
    expect(queryButton('Write my plan')).toBeOnTheScreen();
  });
});

describe('a mood check-in', () => {
  beforeEach(async () => {
    await openMindScreen('Mind');
    await pressControl('Worn out');
    await pressControl('Back');
  });

  test('the Mind tab confirms that it was saved', () => {
    expect(screen.getByText(/^Saved at \d\d:\d\d: Worn out$/)).toBeOnTheScreen();
  });

  test("the calendar's legend names its icon", () => {
    expect(screen.getByTestId('mood-legend')).toHaveTextContent(/Worn out/);
  });
});

test('a breathing phase is announced to screen readers', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await openMindScreen('BreathingSession', { exercise: 'box', minutes: 1 });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Breathe in');
});

describe('leaving a breathing exercise with Back', () => {
  async function leaveExerciseAfter(elapsedMs) {
    const { ports, store } = await renderApp();
    const startMs = Date.now();
    ports.clock.now = () => new Date(startMs);
    await openScreen('BreathingSession', { exercise: 'box', minutes: 10 });
    ports.clock.now = () => new Date(startMs + elapsedMs);
    await pressControl('Pause');
    await pressControl('Back');
    return store.list('breathingSession');
  }

  test('keeps five minutes in the history', async () => {
    expect(await leaveExerciseAfter(300_000)).toMatchObject([{ data: { durationSeconds: 300 } }]);
  });

  test('does not keep five seconds', async () => {
    expect(await leaveExerciseAfter(5000)).toEqual([]);
  });
});

test('the helpline sheet names its country before the first number', async () => {
  await openMindScreen('Mind');
  await pressControl(/Helplines/);
  const texts = await screen.findAllByText(/^(United Kingdom|Call 116 123)$/);
  expect(texts[0]).toHaveTextContent('United Kingdom');
});
