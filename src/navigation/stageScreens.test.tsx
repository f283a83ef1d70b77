import { screen } from '@testing-library/react-native';
import { createSharedRecords } from '../../test/support/caregiving';
import { openScreen, renderApp } from '../../test/support/nativeApp';
import { PARAMS_BY_ROUTE, listOpenableRoutes } from '../../test/support/routes';
import { getStageScreens } from './stageScreens';

// The test renderer accepts text outside a Text element, which is an error on a phone.
function listTextOutsideText() {
  const views = screen.UNSAFE_root.findAll(element => element.type === 'View');
  return views.flatMap(view => view.children).filter(child => typeof child === 'string');
}

test.each(listOpenableRoutes(Object.keys(getStageScreens('patient'))))(
  '%s opens offline without a crash report',
  async routeName => {
    const { ports } = await renderApp({ records: createSharedRecords() });

    await openScreen(routeName, PARAMS_BY_ROUTE[routeName]);

    expect(ports.crashReporter.report).not.toHaveBeenCalled();
    expect(screen.getByTestId(`screen-${routeName}`)).toBeOnTheScreen();
    expect(listTextOutsideText()).toEqual([]);
  },
);
