import { i18n } from '../../i18n';
import {
  describeSeverityOrDose,
  getEntryWallClock,
} from '../../utils/diary/entries';
import { html } from '../../utils/diary/html';
import { createSymptomSeries } from '../../utils/diary/severityChart';
import { renderChart } from './exportChart';
import { EXPORT_STYLES } from './exportStyles';

// The web views that print the page can otherwise run scripts and load URLs.
const CONTENT_SECURITY_POLICY = html`<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; style-src 'unsafe-inline'"
/>`;

const renderHeader = ({ participant, entries, range, now, t, formatters }) => {
  const formatDate = date => formatters.formatDate(date, 'dayMonthYear');
  const rangeText = t('diary.pdf.range', {
    count: entries.length,
    startDate: formatDate(range.startDate),
    endDate: formatDate(range.endDate),
  });
  const renderEnrolment = ({ study, participantNumber }) =>
    html`<p>
      ${t('diary.pdf.enrolment', { studyName: study.name, participantNumber })}
    </p>`;

  return html`<header>
    <p class="brand">${t('diary.pdf.title')}</p>
    <h1><bdi>${participant.displayName}</bdi></h1>
    ${participant.enrolments.map(renderEnrolment)}
    <p class="range">${rangeText}</p>
    <p class="secondary">
      ${t('diary.pdf.source', { date: formatDate(formatters.getDate(now)) })}
    </p>
  </header>`;
};

const renderCharts = ({ entries, range, t, formatters }) => {
  const seriesList = createSymptomSeries(entries);
  if (seriesList.length === 0) {
    return null;
  }
  return html`<h2>${t('diary.chart.title')}</h2>
    <p class="secondary">${t('diary.chart.legend')}</p>
    ${seriesList.map(series => renderChart({ series, range, t, formatters }))}`;
};

const renderRow = (entry, { t, formatters }) => {
  const { date, time } = getEntryWallClock(entry);
  return html`<tr>
    <td>
      <p>${formatters.formatDate(date, 'shortWithYear')}</p>
      <p class="secondary">
        ${formatters.formatDate(date, 'shortWeekday')}
        ${formatters.formatTime(time)}
      </p>
    </td>
    <td>${t(`diary.types.${entry.type}`)}</td>
    <td>
      <h3 dir="auto">${entry.title}</h3>
      <p class="body" dir="auto">${entry.body}</p>
    </td>
    <td dir="auto">${describeSeverityOrDose(entry, t)}</td>
  </tr>`;
};

const renderTable = ({ entries, t, formatters }) => html`
  <h2>${t('diary.pdf.entries')}</h2>
  <table>
    <thead>
      <tr>
        <th style="width: 17%">${t('diary.pdf.columns.when')}</th>
        <th style="width: 13%">${t('diary.pdf.columns.type')}</th>
        <th>${t('diary.pdf.columns.entry')}</th>
        <th style="width: 19%">${t('diary.pdf.columns.severityOrDose')}</th>
      </tr>
    </thead>
    <tbody>
      ${[...entries]
        .reverse()
        .map(entry => renderRow(entry, { t, formatters }))}
    </tbody>
  </table>
`;

/**
 * Returns the page to print, oldest entry first, in `formatters.language`.
 *
 * @param {object} report `{participant, entries, range, now, formatters}`, with
 *   `entries` newest first.
 */
export const createExportHtml = report => {
  const { language } = report.formatters;
  const context = { ...report, t: i18n.getFixedT(language) };
  return html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        ${CONTENT_SECURITY_POLICY}
        <title>${context.t('diary.pdf.title')}</title>
        ${EXPORT_STYLES}
      </head>
      <body>
        ${[renderHeader(context), renderCharts(context), renderTable(context)]}
      </body>
    </html>`.source;
};
