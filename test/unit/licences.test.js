import licences from '../../assets/licences.json';
import { listLicences } from '../../scripts/generateLicences';

test('assets/licences.json is current (npm run generate:licences)', () => {
  expect(licences).toEqual(listLicences());
});
