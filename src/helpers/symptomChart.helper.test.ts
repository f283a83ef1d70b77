import { listDailyTotals } from '../../domain/symptoms';
import { createSymptomData } from '../../test/support/testDevice';
import { buildChartGeometry } from '../components/Chart/chartGeometry';
import { createLinePath } from '../components/Chart/chartPaths';
import { buildSymptomChartSpec, describeSymptomChart } from './symptomChart.helper';

const MONDAY_AND_WEDNESDAY = listDailyTotals([
  createSymptomData({ at: '2026-06-01T09:00:00', pain: 6 }),
  createSymptomData({ at: '2026-06-03T09:00:00', pain: 6 }),
]);

test('field report 15: an unlogged day is a gap in the line, not a zero', () => {
  const spec = buildSymptomChartSpec(MONDAY_AND_WEDNESDAY, 'pain', '2026-06-03');
  const { plottedPoints } = buildChartGeometry(spec, 330, 180);
  expect(plottedPoints.map(({ point }) => point.value)).toEqual([6, 6]);
  expect(createLinePath(plottedPoints, spec.maxGapDays)).not.toMatch(/[LC]/);
});

test('field report 15: an unlogged day does not lower the mean', () => {
  expect(describeSymptomChart(MONDAY_AND_WEDNESDAY, 'pain')).toContain('2 logged days: pain 6/10');
});
