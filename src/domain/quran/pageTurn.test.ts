import { getPageAfterSwipe } from './pageTurn';

test.each([
  ['a long swipe to the right advances', 10, 150, 0, 11],
  ['a long swipe to the left goes back', 10, -150, 0, 9],
  ['a short, fast swipe advances', 10, 30, 900, 11],
  ['a short, slow swipe keeps the page', 10, 30, 50, 10],
  ['a swipe that is flung back keeps the page', 10, 150, -3000, 10],
  ['no page precedes the first', 1, -300, 0, 1],
  ['no page follows the last', 604, 300, 0, 604],
])('%s', (_title, page, translationX, velocityX, expectedPage) => {
  expect(getPageAfterSwipe(page, { translationX, velocityX, width: 400 })).toBe(expectedPage);
});
