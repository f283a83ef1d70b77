import { createCheckInput, createFoodCheck } from '../../domain/food/storedCheck';
import { createFoodContext } from '../../test/support/foodContext';
import { openTestDevice } from '../../test/support/testDevice';
import { searchFoodChecks } from './foodHistory.service';

test('finds the newest matching checks across months, in any letter case', async () => {
  const { store } = await openTestDevice();
  const context = createFoodContext();
  const queriesByDate = {
    '2024-01-01': 'rice cakes',
    '2025-05-31': 'Fried Rice',
    '2026-02-01': 'banana',
    '2026-03-01': 'rice',
  };
  for (const [date, query] of Object.entries(queriesByDate)) {
    await store.create(
      'foodCheck',
      createFoodCheck(createCheckInput(query, context), context, `${date}T08:00:00`),
    );
  }

  const matches = await searchFoodChecks(store, { text: 'RICE ', limit: 2 });

  expect(matches.map(({ data }) => data.query)).toEqual(['rice', 'Fried Rice']);
});
