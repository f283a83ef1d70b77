import { addLocalDays } from '../../../domain/time/localTime';
import { buildChartGeometry } from './chartGeometry';

function buildGeometry(valuesByDate, overrides = {}) {
  const spec = {
    from: '2026-01-01',
    to: '2026-01-31',
    points: Object.entries(valuesByDate).map(([at, value]) => ({ at, value })),
    pointLabel: 'Reading',
    maxGapDays: 30,
    yDomain: { minSpan: 4 },
    ...overrides,
  };
  return buildChartGeometry(spec, 330, 220);
}

function listValueLabels({ labels }) {
  return labels.filter(label => label.anchor === 'end').map(label => label.text);
}

function createDecade() {
  const dates = Array.from({ length: 3650 }, (_, index) => addLocalDays('2016-02-01', index));
  return Object.fromEntries(dates.map((date, index) => [date, 70 + Math.sin(index)]));
}

test('field report 13: the value axis fits the readings', () => {
  const geometry = buildGeometry({ '2026-01-01': 62, '2026-01-10': 60, '2026-01-20': 57 });
  expect(listValueLabels(geometry)).toEqual(['56', '58', '60', '62', '64']);
});

test('field report 13: a lone point is drawn at mid-height', () => {
  const { plottedPoints, plot } = buildGeometry({ '2026-01-10': 62 });
  expect(plottedPoints.map(point => point.y)).toEqual([(plot.top + plot.bottom) / 2]);
});

test('field report 14: points are spaced by time', () => {
  const geometry = buildGeometry({ '2026-01-01': 60, '2026-01-02': 60, '2026-01-31': 60 });
  const [first, second, third] = geometry.plottedPoints;
  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(29);
});

test('draws only the axis when there are no points', () => {
  expect(buildGeometry({}).shapes.map(shape => shape.id)).toEqual(['grid']);
});

test('breaks the line at a gap', () => {
  const values = { '2026-01-01': 6, '2026-01-02': 6, '2026-01-04': 6, '2026-01-05': 6 };
  const line = buildGeometry(values, { maxGapDays: 1 }).shapes.find(shape => shape.id === 'line');
  expect(line.path.match(/M/g)).toHaveLength(2);
});

test('draws a bounded number of points for ten years', () => {
  const geometry = buildGeometry(createDecade(), { from: '2016-02-01' });
  expect(geometry.plottedPoints.length).toBeLessThan(220);
});

test('keeps an extreme value when downsampling', () => {
  const geometry = buildGeometry({ ...createDecade(), '2020-05-05': 55 }, { from: '2016-02-01' });
  expect(geometry.plottedPoints.map(({ point }) => point.value)).toContain(55);
});

test('lists only the visible periods in the legend', () => {
  const periods = [
    { kind: 'flare', from: '2025-12-20', to: '2026-01-05' },
    { kind: 'steroid', from: '2025-01-01', to: '2025-02-01' },
  ];
  const { legend } = buildGeometry({ '2026-01-10': 62 }, { periods });
  expect(legend.map(entry => entry.label)).toEqual(['Reading', 'Flare']);
});
