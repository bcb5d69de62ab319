import { html } from '../../utils/diary/html';
import {
  computeChartLayout,
  describeSeries,
  getChartDateStyle,
} from '../../utils/diary/severityChart';

const PLOT_WIDTH = 300;
const PLOT_HEIGHT = 84;
const AXIS_SIZE = 16;
const VIEW_BOX = [
  -AXIS_SIZE,
  0,
  PLOT_WIDTH + AXIS_SIZE,
  PLOT_HEIGHT + AXIS_SIZE,
].join(' ');
const DATE_BASELINE = PLOT_HEIGHT + 12;

const renderGridLine = ({ severity, y }) => html`
  <text x="${-AXIS_SIZE}" y="${y + 3}">${severity}</text>
  <line x1="0" x2="${PLOT_WIDTH}" y1="${y}" y2="${y}" />
`;

export const renderChart = ({ series, range, t, formatters }) => {
  const { barPath, barWidth, gridLines } = computeChartLayout({
    points: series.points,
    range,
    width: PLOT_WIDTH,
    height: PLOT_HEIGHT,
  });
  const formatDate = date =>
    formatters.formatDate(date, getChartDateStyle(range));

  return html`<figure>
    <h3 dir="auto">${series.title}</h3>
    <svg viewBox="${VIEW_BOX}">
      ${gridLines.map(renderGridLine)}
      <path d="${barPath}" stroke-width="${barWidth}" />
      <text y="${DATE_BASELINE}">${formatDate(range.startDate)}</text>
      <text x="${PLOT_WIDTH}" y="${DATE_BASELINE}" text-anchor="end">
        ${formatDate(range.endDate)}
      </text>
    </svg>
    <figcaption class="secondary">
      ${describeSeries({ series, range, t, formatters })}
    </figcaption>
  </figure>`;
};
