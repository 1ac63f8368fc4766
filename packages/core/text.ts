// Rules for what people type: cleaned the same way in the form and on the server.
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { failing } from './problems';

// With the u flag, the surrogate range matches only a surrogate that lacks its pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/gu;
// Zero-width characters and Hangul fillers draw nothing, so alone they are no text.
const BLANK = /^(?:[\s\u115f\u1160\u200b\u2060\u3164]|\u200c|\u200d)*$/;
// The longest emoji is 15 code units. Beyond this, text is stacked marks and is refused uncounted.
const UNITS_PER_CHARACTER = 16;

function tidy(raw: string): string {
  return BLANK.test(raw) ? '' : raw.normalize('NFC').trim();
}

export function tidyLine(raw: string): string {
  return tidy(raw).replace(/\s+/g, ' ');
}

export function tidyParagraphs(raw: string): string {
  return tidy(raw).replace(/\r\n?/g, '\n');
}

function fits(text: string, max: number): boolean {
  return text.length <= max || (text.length <= max * UNITS_PER_CHARACTER && countGraphemes(text) <= max);
}

function typedText(clean: (raw: string) => string, max: number): z.ZodString {
  return z
    .string()
    .refine((raw) => raw.trim().length <= max * UNITS_PER_CHARACTER, failing('too_long', max))
    .refine((raw) => raw.search(UNSTORABLE) < 0, failing('bad_characters'))
    .overwrite(clean)
    .refine((text) => fits(text, max), failing('too_long', max));
}

/** A required single line: a title or a name. */
export function lineOf(max: number): z.ZodString {
  return typedText(tidyLine, max).refine(Boolean, failing('required'));
}

/** Free text that may be empty and may hold line breaks. */
export function paragraphsOf(max: number): z.ZodString {
  return typedText(tidyParagraphs, max);
}

/** Makes text from elsewhere (a phone's event, a post's preview) storable and at most `max` characters. */
export function shortenTo(raw: string, max: number): string {
  const text = raw.replace(UNSTORABLE, '');
  if (fits(text, max)) return text;
  const kept = [...splitGraphemes(text.slice(0, (max - 1) * UNITS_PER_CHARACTER).replace(UNSTORABLE, ''))];
  return `${kept.slice(0, max - 1).join('')}…`;
}
