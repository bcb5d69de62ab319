import { i18n } from '../../i18n';
import { createExportHtml } from './exportHtml';

const getOutputDirectory = files => `${files.exportsDirectory}/diary`;

export const removeExports = ({ files }) =>
  files.remove(getOutputDirectory(files));

/**
 * Prints `report` (see createExportHtml) and opens the system share sheet.
 * Android resolves before the receiving app has read the file, so the file is
 * removed later: by the next export or launch, by sign-out, or with the diary.
 */
export const exportPdf = async (platform, report) => {
  const { files, pdfExport, share } = platform;
  const { range, formatters } = report;
  const t = i18n.getFixedT(formatters.language);
  const fileName = t('diary.pdf.fileName', range);
  const path = `${getOutputDirectory(files)}/${fileName}.pdf`;

  await removeExports(platform);
  await files.makeDirectory(getOutputDirectory(files));
  const html = createExportHtml(report);
  const temporaryPath = await pdfExport.createPdf({ html, fileName });
  try {
    await files.move(temporaryPath, path);
  } finally {
    await files.remove(temporaryPath);
  }
  const title = t('diary.pdf.title');
  await share.shareFile({ path, mimeType: 'application/pdf', title });
};
