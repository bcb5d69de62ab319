const SHEET_WIDTH = 1500;
const COLUMN_HEIGHT = 844;
// Repeats the bottom of the first screen, which a tab bar or a footer covers.
const OVERLAP_HEIGHT = 200;

const renderCrop = ({ image, width }, top, height) =>
  `<div style="width: ${width}px; height: ${height}px; outline: 1px solid #555;
    background: url(data:image/png;base64,${image.toString(
      'base64',
    )}) 0 -${top}px"></div>`;

const renderScreens = ({ light, dark }) =>
  [light, dark].map(screenshot => renderCrop(screenshot, 0, screenshot.height));

/** Cuts the content below the first screen into columns. */
const renderOverflow = ({ light, full }) => {
  const columns = [];
  for (
    let top = light.height - OVERLAP_HEIGHT;
    full && top < full.height;
    top += COLUMN_HEIGHT
  ) {
    const height = Math.min(COLUMN_HEIGHT, full.height - top);
    columns.push(renderCrop(full, top, height));
  }
  return columns;
};

const renderRow = cells =>
  `<div style="display: flex; flex-wrap: wrap; gap: 16px">${cells.join(
    '',
  )}</div>`;

/** Writes one image: each display in light and dark, then the content below the fold. */
const writeContactSheet = async ({ browser, captures, outputPath }) => {
  const page = await browser.newPage({
    viewport: { width: SHEET_WIDTH, height: COLUMN_HEIGHT },
  });
  await page.setContent(
    `<body style="display: grid; gap: 16px; margin: 16px; background: #999">
      ${renderRow(captures.flatMap(renderScreens))}
      ${renderRow(captures.flatMap(renderOverflow))}
    </body>`,
  );
  await page.screenshot({ path: outputPath, fullPage: true });
  await page.close();
};

module.exports = { writeContactSheet };
