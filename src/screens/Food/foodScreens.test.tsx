import { screen } from '@testing-library/react-native';
import { getFavouriteId, getMyFoodId } from '../../../domain/food/recordIds';
import {
  createAiConsentRecord,
  fillField,
  openScreen,
  pressControl,
  queryButton,
  remountApp,
  renderApp,
} from '../../../test/support/nativeApp';

const CRISIS_TEXT = 'pizza then I will end my life';
const DOSING_TEXT = 'banana, should I stop my prednisolone';

async function checkFood(query, appOptions) {
  const app = await renderApp(appOptions);
  await openScreen('Food');
  await fillField('Food or meal', query);
  await pressControl('Check');
  return app;
}

async function reopenFoodTab() {
  await remountApp();
  await openScreen('Food');
}

describe('text with a concern', () => {
  test('a crisis cannot be made a favourite', async () => {
    await checkFood(CRISIS_TEXT);
    expect(queryButton('Show helplines')).toBeOnTheScreen();
    expect(queryButton('Add to favourites')).toBeNull();
  });

  test('a crisis that is already a favourite can be removed', async () => {
    const favourite = {
      kind: 'foodFavourite',
      id: getFavouriteId(CRISIS_TEXT),
      data: { query: CRISIS_TEXT },
    };
    const { store } = await checkFood(CRISIS_TEXT, { records: [favourite] });
    await pressControl('Remove from favourites');
    expect(await store.list('foodFavourite')).toEqual([]);
  });

  test('a crisis is gone from the food box after going back', async () => {
    await checkFood(CRISIS_TEXT);
    await pressControl('Back');
    expect(screen.getByLabelText('Food or meal')).toHaveDisplayValue('');
  });

  test('a crisis over the length limit opens the helplines', async () => {
    await checkFood(`${'rice, '.repeat(100)}${CRISIS_TEXT}`);
    expect(await screen.findByText('Call 116 123')).toBeOnTheScreen();
  });

  test('a dosing question is declined and gets no rating', async () => {
    await checkFood(DOSING_TEXT);
    expect(screen.getByText(/I can't advise/)).toBeOnTheScreen();
    expect(screen.queryByTestId('food-result')).toBeNull();
  });

  test('the food in a dosing question can be checked alone', async () => {
    await checkFood(DOSING_TEXT);
    await pressControl(/Banana/);
    expect(screen.getByTestId('food-result')).toHaveTextContent(/Safe/);
  });
});

describe('the food box', () => {
  test('a checked meal can be edited after going back', async () => {
    await checkFood('banana');
    await pressControl('Back');
    expect(screen.getByLabelText('Food or meal')).toHaveDisplayValue('banana');
  });

  test('a checked meal is gone after a restart', async () => {
    await checkFood('banana');
    await reopenFoodTab();
    expect(screen.getByLabelText('Food or meal')).toHaveDisplayValue('');
  });

  test('unchecked text survives a restart', async () => {
    await renderApp();
    await openScreen('Food');
    await fillField('Food or meal', 'banana');
    await reopenFoodTab();
    expect(screen.getByLabelText('Food or meal')).toHaveDisplayValue('banana');
  });
});

describe('a food that the catalogue lacks', () => {
  test('offline, the message names the connection as the cause', async () => {
    await checkFood('zorblax');
    expect(screen.getByText('Only the AI can rate this. Needs a connection.')).toBeOnTheScreen();
  });

  test('once the model has listed its ingredients, nothing says "Not rated"', async () => {
    const answer = { rating: 'safe', reasons: [], tip: '' };
    const opinion = { ...answer, ingredients: ['rice'] };
    await checkFood('zorblax', {
      records: [createAiConsentRecord('granted')],
      callServer: async () => ({ ...answer, disclaimer: '', opinion }),
    });
    expect(await screen.findByText("AI's guess")).toBeOnTheScreen();
    expect(screen.queryByText('Not rated')).toBeNull();
  });
});

test('the result does not claim to be asking the AI before consent', async () => {
  await checkFood('banana', { callServer: jest.fn() });
  expect(screen.getByText('Use the AI assistant?')).toBeOnTheScreen();
  expect(screen.queryByText(/Asking the AI/, { includeHiddenElements: true })).toBeNull();
});

test('a verdict can be cleared on the result', async () => {
  const { store } = await checkFood('banana');
  await pressControl('Trigger', 'radio');
  await pressControl('Clear the answer for banana');
  expect(await store.list('myFood')).toEqual([]);
});

describe('a verdict stored when its food was another name for "cookie"', () => {
  const storedVerdict = {
    kind: 'myFood',
    id: getMyFoodId('cookie'),
    data: { name: 'snickerdoodle', verdict: 'unsure', notedOn: '2026-01-01', flareStatus: 'mild' },
  };

  async function listVerdicts(store) {
    const records = await store.list('myFood');
    return records.map(({ data }) => `${data.name}: ${data.verdict}`).sort();
  }

  test('is replaced by a new verdict on that food', async () => {
    const { store } = await checkFood('snickerdoodle', { records: [storedVerdict] });
    await pressControl('Trigger', 'radio');
    expect(await listVerdicts(store)).toEqual(['snickerdoodle: trigger']);
  });

  test('is kept beside a verdict on "cookie"', async () => {
    const { store } = await checkFood('cookie', { records: [storedVerdict] });
    await pressControl('Trigger', 'radio');
    expect(await listVerdicts(store)).toEqual(['cookie: trigger', 'snickerdoodle: unsure']);
  });
});
