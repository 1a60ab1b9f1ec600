import { sendStroke } from '../../support/touch';
import { test as appTest } from './test';

export { expect } from './test';

export const PAD_POINT = { x: 195, y: 640 };

export const test = appTest.extend({
  cdp: async ({ page }, provide) => provide(await page.context().newCDPSession(page)),
  counter: ({ page, cdp }, provide) =>
    provide({
      value: page.getByTestId('counter-value'),
      target: page.getByTestId('counter-target'),
      completion: page.getByRole('dialog', { name: 'Allah kabul etsin' }),
      pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
      async tapPad(tapCount, point = PAD_POINT) {
        await page.getByTestId('counter-value').waitFor();
        for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) await sendStroke(cdp, point);
      },
    }),
});
