const { randomUUID } = require('node:crypto');

const { openTab } = require('./controls');

/** Creates one FAQ for each [category, question, answer] of rows, in order. */
const createFaqs = async (coordinator, study, rows) => {
  const faqs = [];
  for (const [category, question, answer] of rows) {
    faqs.push(
      await coordinator.api.post('/faqs', {
        id: randomUUID(),
        studyId: study.id,
        category,
        question,
        answer,
      }),
    );
  }
  return faqs;
};

const openFaqAdmin = async (page, study) => {
  await page.getByRole('button', { name: study.name }).click();
  await openTab(page, 'FAQs');
};

const startReordering = async page => {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Reorder' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
};

module.exports = { createFaqs, openFaqAdmin, startReordering };
