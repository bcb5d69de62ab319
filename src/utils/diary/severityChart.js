import { groupByKey } from '../collections';
import { normalizeSearchText } from '../searchText';
import { countDaysBetween } from '../timeZones';
import { MAX_SEVERITY } from './entries';

const LABELLED_SEVERITIES = [1, 3, 5];
const MIN_BAR_WIDTH = 1.5;
const MAX_BAR_WIDTH = 12;
const BAR_WIDTH_RATIO = 0.7;
// Reserves space for the label of the top grid line.
const SCALE_MAXIMUM = MAX_SEVERITY + 0.6;

const createSeries = (key, entries) => {
  const severityByDate = new Map();
  for (const { date, severity } of entries) {
    severityByDate.set(date, Math.max(severity, severityByDate.get(date) ?? 0));
  }
  return {
    key,
    title: entries[0].title,
    entryCount: entries.length,
    latestEntry: entries[0],
    strongestEntry: entries.reduce((strongest, entry) =>
      entry.severity > strongest.severity ? entry : strongest,
    ),
    points: [...severityByDate].map(([date, severity]) => ({ date, severity })),
  };
};

/**
 * Returns one series for each rated symptom, the most frequent first. Titles
 * that differ only in case or accents are one symptom, and a point is the
 * highest severity of its day.
 *
 * @param entries Newest first.
 */
export const createSymptomSeries = entries => {
  const entriesByKey = groupByKey(
    entries.filter(({ severity }) => severity !== null),
    ({ title }) => normalizeSearchText(title),
  );
  return [...entriesByKey]
    .map(([key, symptomEntries]) => createSeries(key, symptomEntries))
    .sort((first, second) => second.entryCount - first.entryCount);
};

/** Returns the grid lines and the bars, as one SVG path, of a width × height plot. */
export const computeChartLayout = ({ points, range, width, height }) => {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const dayWidth = width / dayCount;
  const barWidth = Math.min(
    Math.max(dayWidth * BAR_WIDTH_RATIO, MIN_BAR_WIDTH),
    MAX_BAR_WIDTH,
  );
  const getY = severity => height * (1 - severity / SCALE_MAXIMUM);
  const drawBar = ({ date, severity }) => {
    const x = (countDaysBetween(range.startDate, date) + 0.5) * dayWidth;
    // A round line cap extends each end by half of barWidth.
    const [bottom, top] = [
      height - barWidth / 2,
      getY(severity) + barWidth / 2,
    ];
    return `M${x.toFixed(1)} ${bottom.toFixed(1)}V${top.toFixed(1)}`;
  };
  return {
    barWidth,
    barPath: points.map(drawBar).join(''),
    gridLines: LABELLED_SEVERITIES.map(severity => ({
      severity,
      y: getY(severity),
    })),
  };
};

/** Returns the date style of a chart's axis and caption. */
export const getChartDateStyle = ({ startDate, endDate }) =>
  startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'shortWithYear';

/** Returns the text alternative of a series' chart. */
export const describeSeries = ({ series, range, t, formatters }) => {
  const { entryCount, latestEntry, strongestEntry } = series;
  const formatDate = ({ date }) =>
    formatters.formatDate(date, getChartDateStyle(range));
  return t('diary.chart.description', {
    count: entryCount,
    strongest: strongestEntry.severity,
    strongestDate: formatDate(strongestEntry),
    latest: latestEntry.severity,
    latestDate: formatDate(latestEntry),
  });
};
