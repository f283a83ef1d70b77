import { LIGHT_COLORS as colors } from '../../constants/theme';
import { html, type Html } from '../../helpers/html.helper';
import type { ChartDrawing, ChartSpec } from '../../types/chart.type';
import { buildChartGeometry } from './chartGeometry';
import { LABEL_FONT_SIZE } from './chartStyles';

const PAGE_CHART_SIZE = { width: 680, height: 220 };

function renderDrawing({ width, height, shapes, labels }: ChartDrawing, cssWidth: string): Html {
  const paths = shapes.map(
    ({ path, fill, stroke, strokeWidth = 1, dashArray = 'none', opacity = 1 }) =>
      html`<path d="${path}" fill="${fill ? colors[fill] : 'none'}" stroke="${stroke ? colors[stroke] : 'none'}"
        stroke-width="${strokeWidth}" stroke-dasharray="${dashArray}" stroke-linejoin="round" opacity="${opacity}" />`,
  );
  const texts = labels.map(
    ({ text, x, y, anchor }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${LABEL_FONT_SIZE}" fill="${colors.muted}">${text}</text>`,
  );
  return html`<svg viewBox="0 0 ${width} ${height}" style="width: ${cssWidth}">${paths}${texts}</svg>`;
}

/** Renders a chart and its legend at the full width of a PDF page. */
export function renderChartHtml(spec: ChartSpec): Html {
  const geometry = buildChartGeometry(spec, PAGE_CHART_SIZE.width, PAGE_CHART_SIZE.height);
  const legend = geometry.legend.map(
    ({ label, swatch }) =>
      html`<small style="margin-right: 12pt">${renderDrawing(swatch, `${swatch.width}px`)} ${label}</small>`,
  );
  return html`<div>${renderDrawing(geometry, '100%')}</div><div>${legend}</div>`;
}
