import { suggestRestaurantsTask } from './suggestRestaurantsTask';

test('a phone number in the city makes the reply unusable', () => {
  const reply = {
    city: 'Leeds, call 0800 123 4567',
    suggestions: [{ name: 'Plain Kitchen', reason: 'Cooks to order.' }],
  };
  const request = { context: { allergies: [] } };
  expect(() => suggestRestaurantsTask.buildResponse(reply, request)).toThrow('unusable');
});
