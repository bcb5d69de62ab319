/** Writes the HTML itself to the file; end-to-end tests print it with Chromium. */
export const createPdfExport = ({ files }) => {
  let fileCount = 0;

  return {
    createPdf: async ({ html, fileName }) => {
      fileCount += 1;
      // Android appends digits to fileName.
      const path = `/cache/${fileName}${fileCount}.pdf`;
      await files.writeText(path, html);
      return path;
    },
  };
};
