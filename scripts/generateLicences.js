const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/licences.json');
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

const readManifest = directory =>
  JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));

/** Returns the file's text with hard-wrapped lines joined, so that it reflows on a phone. */
const readParagraphs = filePath =>
  fs
    .readFileSync(filePath, 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const describePackage = name => {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const fileName = fs
    .readdirSync(directory)
    .find(entry => LICENCE_FILE_PATTERN.test(entry));
  if (!fileName) {
    throw new Error(`No licence file in package name=${name}`);
  }
  return {
    name,
    licence: readManifest(directory).license,
    text: readParagraphs(path.join(directory, fileName)),
  };
};

/** Returns the licence of the font and of each package in `dependencies`. */
const listLicences = () => [
  {
    name: 'Manrope',
    licence: 'OFL-1.1',
    text: readParagraphs(path.join(ROOT_DIRECTORY, 'assets/fonts/OFL.txt')),
  },
  ...Object.keys(readManifest(ROOT_DIRECTORY).dependencies)
    .sort()
    .map(describePackage),
];

if (require.main === module) {
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(listLicences(), null, 2)}\n`);
}

module.exports = { listLicences };
