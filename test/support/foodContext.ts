export function createFoodContext(overrides = {}) {
  return {
    diagnosis: 'crohns',
    flareStatus: 'remission',
    dietType: 'none',
    allergies: [],
    gutFactors: [],
    medications: [],
    ...overrides,
  };
}
