import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { ACCENT_NAMES } from '../../domain/settings';
import { ACCENT_COLORS, createPalette } from './palette';
import { getSurfaceColors } from './surfaces';

extend([a11yPlugin]);

function blendColors(overlay, base) {
  const [top, bottom] = [colord(overlay).toRgb(), colord(base).toRgb()];
  const blendChannel = (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

function listTextPairs(palette) {
  const backgrounds = {
    paper: [palette.paper, palette.card],
    deep: [palette.deep],
    accent: [palette.header, palette.headerInset, palette.dialog],
  };
  const surfacePairs = Object.entries(backgrounds).flatMap(([surface, colors]) => {
    const { text, soft, action, onAction, tint, onTint, danger } = getSurfaceColors(palette, surface);
    return colors.flatMap((background) => [
      ...[text, soft, action, danger].map((color) => [color, background]),
      ...[text, soft, onTint].map((color) => [color, blendColors(tint, background)]),
      [onAction, action],
    ]);
  });
  return [
    ...surfacePairs,
    [palette.mark, palette.paper],
    [palette.mark, palette.card],
    [palette.bead, palette.deep],
  ];
}

describe.each(ACCENT_NAMES)('the %s accent', (accent) => {
  test.each(['light', 'dark'])('keeps every %s text pair at a contrast of 4.5', (scheme) => {
    const failingPairs = listTextPairs(createPalette(accent, scheme)).filter(
      ([text, background]) => colord(text).contrast(background) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test('is the light header', () => {
    expect(createPalette(accent, 'light').header).toBe(ACCENT_COLORS[accent]);
  });
});

test('the default accent gives the design tokens', () => {
  expect(createPalette('teal', 'light')).toMatchObject({
    deep: '#005F62',
    paper: '#F1F7F6',
    action: '#006F71',
  });
  expect(createPalette('teal', 'dark')).toMatchObject({
    header: '#0B3335',
    card: '#0F2A2C',
    action: '#63CFCA',
  });
});
