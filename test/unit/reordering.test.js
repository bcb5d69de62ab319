import { getDropIndex } from '../../src/utils/reordering';

test.each([
  { fromIndex: 0, distance: 0, expected: 0 },
  { fromIndex: 0, distance: 49, expected: 0 },
  { fromIndex: 0, distance: 51, expected: 1 },
  { fromIndex: 0, distance: 900, expected: 2 },
  { fromIndex: 2, distance: -131, expected: 0 },
  { fromIndex: 0, distance: -900, expected: 0 },
])(
  'drops row $fromIndex at $expected after $distance points',
  ({ fromIndex, distance, expected }) => {
    expect(getDropIndex([60, 100, 60], fromIndex, distance)).toBe(expected);
  },
);
