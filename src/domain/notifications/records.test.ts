import { getAdjacentOffset } from './records';

test.each([
  [0, 1, 1],
  [5, 1, 10],
  [10, -1, 5],
  [-5, -1, -10],
  [-10, 1, -5],
  [-5, 1, -4],
  [7, -1, 5],
])('offset %i in direction %i becomes %i', (offsetMinutes, direction, expected) => {
  expect(getAdjacentOffset(offsetMinutes, direction)).toBe(expected);
});
