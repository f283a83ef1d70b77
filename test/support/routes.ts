export const TAB_NAMES = ['Home', 'Food', 'Weight', 'Mind'];

export const PARAMS_BY_ROUTE = {
  FoodResult: { query: 'chiken korma, rice, no naan' },
  FoodBrowse: { group: 'fruit' },
  CarePreview: { shareMeds: true, shareSymptoms: true },
  ChatHistory: { mode: 'general', chatRoute: 'Assistant' },
};

// These show one item that a route parameter identifies; the browser scenes cover them.
const SINGLE_ITEM_ROUTES = [
  'MealPlan',
  'Report',
  'TravelGuide',
  'PhraseCard',
  'MenuResult',
  'BreathingSession',
  'PelvicSession',
  'Article',
  'Patient',
  'CaregiverChat',
];

/** The tabs, and the stack routes that open with `PARAMS_BY_ROUTE` alone. */
export function listOpenableRoutes(stackRouteNames) {
  return [
    ...TAB_NAMES,
    ...stackRouteNames.filter(name => name !== 'Tabs' && !SINGLE_ITEM_ROUTES.includes(name)),
  ];
}
