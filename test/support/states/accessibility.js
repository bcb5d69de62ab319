const { AxeBuilder } = require('@axe-core/playwright');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// These concern the browser's window and keyboard scrolling, which a phone app does not have.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

const listViolations = async builder => {
  // Legacy mode runs in the page itself; the default opens a second page for each run.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`,
    ),
  );
};

const createBuilder = page =>
  new AxeBuilder({ page }).options({ resultTypes: ['violations'] });

const listWcagViolations = page =>
  listViolations(
    createBuilder(page).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES),
  );

const listContrastViolations = page =>
  listViolations(createBuilder(page).withRules('color-contrast'));

module.exports = { listContrastViolations, listWcagViolations };
