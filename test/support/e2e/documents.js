const { randomUUID } = require('node:crypto');

const { createPdfFile, createUploadForm } = require('../data/documents');

const createDocument = (coordinator, study, fields) =>
  coordinator.api.post(
    '/documents',
    createUploadForm({
      id: randomUUID(),
      studyId: study.id,
      title: 'Informed consent form',
      category: 'consent',
      file: createPdfFile('First wording', 'Signatures'),
      ...fields,
    }),
  );

const createVersion = (coordinator, { id }, file) =>
  coordinator.api.post(
    `/documents/${id}/versions`,
    createUploadForm({ id: randomUUID(), file }),
  );

const getDocumentRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}, `) });

/** Returns the rendered PDF page that has this text. */
const getPdfPage = (page, text) => page.getByRole('img', { name: text });

const chooseFile = async (page, { name, bytes }) => {
  const chooserPromise = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /^Choose a file|Tap to change$/ })
    .click();
  const chooser = await chooserPromise;
  const buffer = Buffer.from(bytes);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer });
  await page.getByRole('button', { name: `${name}, ` }).waitFor();
};

module.exports = {
  chooseFile,
  createDocument,
  createVersion,
  getDocumentRow,
  getPdfPage,
};
