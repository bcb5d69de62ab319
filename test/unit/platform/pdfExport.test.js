import { generatePDF } from 'react-native-html-to-pdf';

import { createPdfExport } from '../../../src/platform/pdfExport';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const OPTIONS = { html: '<p>Diary</p>', fileName: 'Diary' };
const RESULT = { filePath: '/cache/Diary123.pdf' };

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset().mockResolvedValue(RESULT);
});

afterAll(() => jest.useRealTimers());

test('returns the path that the library chose', async () => {
  expect(await createPdfExport().createPdf(OPTIONS)).toBe(RESULT.filePath);
});

test('prints on white A4 and passes no directory, which could be backed up', async () => {
  await createPdfExport().createPdf(OPTIONS);

  expect(generatePDF).toHaveBeenCalledWith({
    ...OPTIONS,
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
  });
});

test('starts a conversion only after the previous one has settled', async () => {
  let finishFirst;
  generatePDF.mockReturnValueOnce(
    new Promise(resolve => (finishFirst = resolve)),
  );
  const pdfExport = createPdfExport();

  pdfExport.createPdf(OPTIONS);
  const secondConversion = pdfExport.createPdf(OPTIONS);
  await jest.advanceTimersByTimeAsync(1000);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  finishFirst(RESULT);
  await secondConversion;
  expect(generatePDF).toHaveBeenCalledTimes(2);
});

test('times out a conversion that never settles, and accepts the next', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const pdfExport = createPdfExport();

  const failure = pdfExport.createPdf(OPTIONS).catch(error => error);
  await jest.runAllTimersAsync();

  expect((await failure).message).toMatch('timed out');
  expect(await pdfExport.createPdf(OPTIONS)).toBe(RESULT.filePath);
});
