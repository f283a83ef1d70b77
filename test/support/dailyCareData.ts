export const FORTNIGHTLY = { type: 'interval', intervalDays: 14, anchorDate: '2026-06-01' };

export function createMedicationData(overrides = {}) {
  return {
    name: 'Azathioprine',
    dose: '100 mg',
    times: ['08:00'],
    schedule: { type: 'daily' },
    doseSteps: [],
    active: true,
    startDate: '2026-01-01',
    history: [],
    ...overrides,
  };
}

export function createInfusionData(overrides = {}) {
  return {
    at: '2026-06-10T10:30:00',
    drug: 'Infliximab',
    site: 'Day unit',
    note: '',
    reminderSet: true,
    ...overrides,
  };
}
