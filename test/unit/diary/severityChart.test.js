import {
  computeChartLayout,
  createSymptomSeries,
} from '../../../src/utils/diary/severityChart';
import { createEntry } from '../../support/data/diaryEntries';

test('titles that differ in case or accents form one series, listed by frequency', () => {
  const entries = ['Rash', 'Náusea', 'NAUSEA'].map(title =>
    createEntry({ title, severity: 2 }),
  );

  expect(createSymptomSeries(entries)).toMatchObject([
    { title: 'Náusea', entryCount: 2 },
    { title: 'Rash', entryCount: 1 },
  ]);
});

test('a day is drawn at its highest severity', () => {
  const entries = [2, 5, 1].map(severity => createEntry({ severity }));

  expect(createSymptomSeries(entries)[0].points).toEqual([
    { date: '2027-03-08', severity: 5 },
  ]);
});

test('entries without a severity have no series', () => {
  expect(createSymptomSeries([createEntry({ severity: null })])).toEqual([]);
});

test('a bar is centred on its day and ends at the grid line of its severity', () => {
  const { barPath, barWidth, gridLines } = computeChartLayout({
    points: [{ date: '2027-03-10', severity: 3 }],
    range: { startDate: '2027-03-01', endDate: '2027-03-10' },
    width: 200,
    height: 100,
  });

  const [x, , top] = barPath.match(/[\d.]+/g).map(Number);
  expect(x).toBe(190);
  expect(top - barWidth / 2).toBeCloseTo(gridLines[1].y, 1);
});
