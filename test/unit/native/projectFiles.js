import fs from 'fs';
import path from 'path';

const resolvePath = relativePath =>
  path.resolve(__dirname, '../../..', relativePath);

export const readProjectFile = relativePath =>
  fs.readFileSync(resolvePath(relativePath), 'utf8');

export const listProjectFiles = relativePath =>
  fs.readdirSync(resolvePath(relativePath));
