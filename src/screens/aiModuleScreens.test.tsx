import { screen } from '@testing-library/react-native';
import {
  createAiConsentRecord,
  fillField,
  openScreen,
  pressControl,
  renderApp,
} from '../../test/support/nativeApp';

async function openReport(fields) {
  const data = {
    at: '2026-03-01T09:00:00',
    title: 'Blood test',
    fileKey: 'report.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1,
    ...fields,
  };
  const app = await renderApp({ records: [{ kind: 'report', id: 'report-1', data }] });
  await openScreen('Report', { id: 'report-1' });
  return app;
}

test('offline, a corrected report shows its out-of-range values', async () => {
  await openReport({ status: 'review', extractedText: 'CRP 4 mg/L 0-5' });
  await fillField('Report text', 'CRP 24 mg/L 0-5');
  expect(await screen.findByText('High')).toBeOnTheScreen();
});

test('an unreadable report can be deleted from its own screen', async () => {
  const { store } = await openReport({ status: 'failed', extractedText: '', failure: 'Damaged.' });
  await pressControl('Delete it and add another');
  await screen.findByText('Report deleted');
  expect(await store.list('report')).toEqual([]);
});

describe('a menu, with AI declined', () => {
  let callServer;

  beforeEach(async () => {
    callServer = jest.fn(async () => ({
      dishes: [{ name: 'Steamed rice', ingredients: [], unknownText: '' }],
    }));
    await renderApp({ records: [createAiConsentRecord('declined')], callServer });
    await openScreen('Menu');
    await fillField('Menu text', 'Steamed rice');
  });

  test('is rated once the user turns AI on', async () => {
    await pressControl('Rate the dishes');
    await pressControl('Use AI');
    expect(await screen.findByText('Safe')).toBeOnTheScreen();
  });

  test('is not sent when the user declines again', async () => {
    await pressControl('Rate the dishes');
    await pressControl('No thanks');
    await screen.findByText(/AI features are off/);
    expect(callServer).not.toHaveBeenCalledWith({ text: 'Steamed rice' });
  });
});

test('clearing a menu can be undone', async () => {
  await renderApp();
  await openScreen('Menu');
  await fillField('Menu text', 'Steamed rice');
  await pressControl('Clear the menu');
  await pressControl('Undo');
  expect(screen.getByDisplayValue('Steamed rice')).toBeOnTheScreen();
});
