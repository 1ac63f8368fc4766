// Text keeps WCAG's 4.5:1 on every surface that it is drawn on.
import { SPACE_COLOUR_COUNT } from '@core/space';
import { BRAND_BUTTONS, colourOf, PALETTES, tintOf } from '..';

const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb: number[]) {
  const [r, g, b] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r! + 0.7152 * g! + 0.0722 * b!;
}

function contrast(ink: string, surface: string, tint = '#00000000') {
  const over = channels(tint);
  const behind = channels(surface).map((value, index) => value + (over[index]! - value) * over[3]!);
  const [a, b] = [luminance(channels(ink)) + 0.05, luminance(behind) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(['light', 'dark'] as const)('%s', (scheme) => {
  const p = PALETTES[scheme];
  const owners = [p.personal, ...p.spaces];
  const faint = (inks: string[], surfaces: string[]) =>
    inks.flatMap((ink) => surfaces.filter((surface) => contrast(ink, surface) < 4.5).map((on) => `${ink} on ${on}`));

  test('text is legible on each surface', () => {
    const inks = [p.text, p.quiet, p.wood, p.hand, p.accent, p.danger, p.holiday, p.good, ...owners];
    expect(faint(inks, [p.ground, p.card, p.well])).toEqual([]);
    expect(faint([p.text, p.quiet, p.wood, p.hand], [p.wash, p.chip])).toEqual([]);
    expect(faint([p.onFill], [p.wood, p.accent, p.danger, p.text])).toEqual([]);
    expect(Object.values(BRAND_BUTTONS[scheme]).flatMap(({ ink, fill }) => faint([ink], [fill]))).toEqual([]);
  });

  test('a tag is legible on its own tint', () => {
    expect(owners.filter((colour) => contrast(colour, p.card, tintOf(colour)) < 4.5)).toEqual([]);
  });

  test('Personal and each colour that the server hands to a space are all different', () => {
    const spaces = Array.from({ length: SPACE_COLOUR_COUNT }, (_, colour) => ({ colour }));
    expect(new Set([null, ...spaces].map((space) => colourOf(p, space))).size).toBe(SPACE_COLOUR_COUNT + 1);
  });
});
