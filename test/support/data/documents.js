/** Returns an ASCII PDF with one page for each text. PDF.js rebuilds the omitted xref table. */
const createPdf = (...pageTexts) => {
  const font = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';
  const kids = pageTexts.map((text, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${pageTexts.length} >>`,
    ...pageTexts.flatMap((text, index) => {
      const stream = `BT /F 20 Tf 36 530 Td (${text}) Tj ET`;
      const contents = `${4 + 2 * index} 0 R`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Resources << /Font << /F ${font} >> >> /Contents ${contents} >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];
  const body = objects
    .map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`)
    .join('');
  return new TextEncoder().encode(
    `%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF\n`,
  );
};

/** Returns a file in the form that the fake API takes. */
const createPdfFile = (...pageTexts) => ({
  name: 'consent.pdf',
  bytes: createPdf(...pageTexts),
});

/** Returns a multipart body. `file` is `{name, bytes}`. */
const createUploadForm = ({ file, ...fields }) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new File([file.bytes], file.name));
  return form;
};

/** Returns the names of the files that the phone holds for userId. */
const listSavedFiles = async ({ files }, userId) => {
  const directory = `${files.privateDirectory}/documents-${userId}`;
  return (await files.exists(directory)) ? files.list(directory) : [];
};

module.exports = { createPdf, createPdfFile, createUploadForm, listSavedFiles };
