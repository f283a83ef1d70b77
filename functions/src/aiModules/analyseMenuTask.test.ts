import { MAX_MENU_DISH_COUNT } from '../../../domain/contracts/aiModules';
import { analyseMenuTask } from './analyseMenuTask';

test('the last rated dish does not get the ingredients of the dishes past the limit', () => {
  const ratedNames = Array.from(
    { length: MAX_MENU_DISH_COUNT },
    (_, index) => `Rice ${index + 10}`,
  );
  const names = [...ratedNames, 'Peanuts'];
  const requestedCount = Number(analyseMenuTask.prompt.match(/first (\d+) dishes/)[1]);
  const reply = { dishes: names.slice(0, requestedCount).map(name => ({ name, ingredients: [] })) };

  const { dishes } = analyseMenuTask.buildResponse(reply, { text: names.join('\n') });

  expect(dishes.at(-1)).toMatchObject({ name: ratedNames.at(-1), ingredients: [] });
});
