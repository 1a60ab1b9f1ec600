import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { tr } from '../../src/i18n/tr';
import { SCREENS } from './screens';
import { openScreen } from './support/openScreen';
import { expect, test } from './support/test';

// Each screen is seen in both languages, both themes, both widths and at the largest text.
const VARIANTS = [
  { language: 'tr', theme: 'light', fontScale: 2, viewport: { width: 320, height: 568 } },
  { language: 'ar', theme: 'dark', fontScale: 1, viewport: { width: 390, height: 844 } },
];

// The source is evaluated once per test, so the minified one is used.
const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

function listMessageKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_\w+$/, '')]
      : listMessageKeys(value, `${prefix}${key}.`),
  );
}

const MESSAGE_KEYS = new Set(Object.values(tr).flatMap((messages) => listMessageKeys(messages)));

function isUntranslated(line) {
  return (
    MESSAGE_KEYS.has(line) || /^[a-z]+([.:][a-z][A-Za-z]+){2,}$|{{|\bundefined\b|\bNaN\b|\[object/.test(line)
  );
}

/** Runs in the page: the text of every visible element that crosses a side of the window. */
function findOverflowingText() {
  return [...document.querySelectorAll('[dir="auto"], input, [role="button"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((element) => element.textContent);
}

async function listSeriousViolations(page) {
  const axe = new AxeBuilder({ page, axeSource: AXE_SOURCE }).setLegacyMode();
  const { violations } = await axe.options({ resultTypes: ['violations'], reporter: 'no-passes' }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
}

async function listConsoleErrors(page) {
  const messages = (await page.consoleMessages()).filter((message) => message.type() === 'error');
  // Chromium itself logs each request that fails because these tests run without the API.
  const loggedErrors = messages
    .map((message) => message.text())
    .filter((text) => !text.includes('net::ERR_'));
  return [...loggedErrors, ...(await page.pageErrors()).map(({ message }) => message)];
}

for (const variant of VARIANTS) {
  test.describe(`${variant.language}, ${variant.theme}, ${variant.viewport.width} wide`, () => {
    test.use({ viewport: variant.viewport });

    for (const screen of SCREENS) {
      test(`${screen.name} has no console error, raw key, overflow or serious axe finding`, async ({
        page,
      }) => {
        await Promise.all([page.clearPageErrors(), page.clearConsoleMessages()]);
        await openScreen(page, screen, variant);
        const lines = (await page.locator('body').innerText()).split('\n');

        expect.soft(await listSeriousViolations(page)).toEqual([]);
        expect.soft(lines.filter(isUntranslated)).toEqual([]);
        expect.soft(await page.evaluate(findOverflowingText)).toEqual([]);
        expect(await listConsoleErrors(page)).toEqual([]);
      });
    }
  });
}
