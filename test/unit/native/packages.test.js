import packageJson from '../../../package.json';
import { listProjectFiles } from './projectFiles';

test('builds op-sqlite with SQLCipher', () => {
  expect(packageJson['op-sqlite']).toEqual({ sqlcipher: true });
});

test.each(listProjectFiles('patches'))(
  '%s targets the pinned version',
  fileName => {
    const segments = fileName.replace(/\.patch$/, '').split('+');
    const patchedVersion = segments.pop();

    expect(packageJson.dependencies[segments.join('/')]).toBe(patchedVersion);
  },
);
