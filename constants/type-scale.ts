// Text styles. `face` names a display typeface; the rest use the system font, as anything a person typed must.
import type { Tone } from './palette';

export interface TypeStep {
  fontSize: number;
  lineHeight: number;
  fontWeight?: '600' | '700';
  letterSpacing?: number;
  face?: 'serif' | 'hand';
  tone?: Tone;
  /** Text that is large already, or has a fixed place, stops growing with the system size here. */
  maxScale?: number;
}

/** Twice the usual size is what WCAG asks for, and the most that a small phone's line holds whole words of. */
export const MAX_TEXT_SCALE = 2;

/** In a bar, which stays on screen and must leave room for what scrolls. */
export const BAR_TEXT_SCALE = 1.3;

export const TYPE_SCALE = {
  hero: { fontSize: 36, lineHeight: 44, face: 'serif', maxScale: 1.3 },
  title: { fontSize: 28, lineHeight: 35, face: 'serif', maxScale: 1.15 },
  subtitle: { fontSize: 23, lineHeight: 30, face: 'serif', maxScale: 1.4 },
  heading: { fontSize: 19, lineHeight: 26, face: 'serif', maxScale: 1.6 },
  hand: { fontSize: 19, lineHeight: 24, face: 'hand', tone: 'hand', maxScale: 1.4 },
  tab: { fontSize: 15, lineHeight: 17, face: 'hand', tone: 'quiet', maxScale: 1.15 },
  /** A title that a person typed. */
  name: { fontSize: 22, lineHeight: 29, fontWeight: '700', maxScale: 1.6 },
  code: { fontSize: 32, lineHeight: 42, fontWeight: '700', letterSpacing: 6, maxScale: 1 },
  figure: { fontSize: 19, lineHeight: 25, fontWeight: '700', maxScale: 1.5 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  /** Won, which never break across lines. */
  sum: { fontSize: 16, lineHeight: 22, fontWeight: '600', maxScale: 1.7 },
  control: { fontSize: 15, lineHeight: 20 },
  quiet: { fontSize: 14, lineHeight: 20, tone: 'quiet' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', tone: 'quiet' },
  caption: { fontSize: 12, lineHeight: 17, tone: 'quiet' },
  tag: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
  /** A day's number in the month, whose seven columns always share the width. */
  date: { fontSize: 14, lineHeight: 20, fontWeight: '600', maxScale: 1.4 },
  /** A title inside a day of the month. */
  cell: { fontSize: 10, lineHeight: 15, letterSpacing: -0.2, maxScale: 1.6 },
} as const satisfies Record<string, TypeStep>;

export type TextVariant = keyof typeof TYPE_SCALE;
