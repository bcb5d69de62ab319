import { generatePDF } from 'react-native-html-to-pdf';

import { printColors } from '../theme/printColors';
import { createSerialQueue } from '../utils/serialQueue';

const CONVERSION_TIMEOUT_MS = 120_000;

// A4, in points. Only iOS reads padding; Android takes its margins from CSS.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 36,
  bgColor: printColors.paper,
};

// iOS has no load-failure handler, so a failed conversion never settles.
const convertWithTimeout = options =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`generatePDF timed out after ${CONVERSION_TIMEOUT_MS} ms`),
        ),
      CONVERSION_TIMEOUT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const createPdfExport = () => {
  // The library handles one conversion at a time.
  const enqueue = createSerialQueue();

  return {
    /**
     * Resolves to the path of a new PDF in the system's temporary directory,
     * which is not backed up. `fileName` has no extension.
     */
    createPdf: async ({ html, fileName }) => {
      const { filePath } = await enqueue(() =>
        convertWithTimeout({ html, fileName, ...PAGE_OPTIONS }),
      );
      return filePath;
    },
  };
};
