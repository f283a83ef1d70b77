import { fireEvent, render, screen } from '@testing-library/react-native';
import { SAMPLE_PROFILE } from '../../dev/sample/sampleProfile';
import { RuntimeContext } from '../context/RuntimeContext';
import { Observable } from '../helpers/observable.helper';
import ErrorBoundary from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

function FailingScreen() {
  throw RENDER_ERROR;
}

function renderCrash() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = { report: jest.fn() };
  const runtime = {
    ports: { clock: { now: () => new Date(), subscribe: () => () => {} } },
    session: {
      sosCard: new Observable({
        profile: SAMPLE_PROFILE,
        treatments: { medications: [], infusions: [] },
      }),
    },
  };
  render(
    <RuntimeContext value={runtime}>
      <ErrorBoundary crashReporter={crashReporter}>
        <FailingScreen />
      </ErrorBoundary>
    </RuntimeContext>,
  );
  return crashReporter;
}

test('a render error is sent to the crash reporter', () => {
  expect(renderCrash().report).toHaveBeenCalledWith(RENDER_ERROR);
});

test('the SOS card is one tap away after a crash', () => {
  renderCrash();
  fireEvent.press(screen.getByRole('button', { name: 'SOS' }));
  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
});
