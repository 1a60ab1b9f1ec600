import { expect } from './test';

export function getVerseItem(page, verseKey) {
  return page.getByTestId(`verse-${verseKey}`);
}

/** The distance from the top of the verse list to the top of a verse. */
export async function getVerseOffset(page, verseKey) {
  const verseBox = await getVerseItem(page, verseKey).boundingBox();
  const listBox = await page.getByTestId('verse-list').boundingBox();
  return verseBox && listBox && verseBox.y - listBox.y;
}

export async function expectVerseAtTop(page, verseKey) {
  await expect(getVerseItem(page, verseKey)).toBeInViewport();
  await expect.poll(() => getVerseOffset(page, verseKey)).toBeCloseTo(0, 0);
}

export async function scrollVerseList(page, distance) {
  await page.getByTestId('verse-list').evaluate(async (list, distance) => {
    list.scrollTop += distance;
    // The scroll event fires in the next frame, and the list renders in the one after it.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, distance);
}

export async function scrollDownToVerse(page, verseKey) {
  await expect(async () => {
    while ((await getVerseItem(page, verseKey).count()) === 0) await scrollVerseList(page, 300);
    await scrollVerseList(page, await getVerseOffset(page, verseKey));
    expect(await getVerseOffset(page, verseKey)).toBeCloseTo(0, 0);
  }).toPass();
}
