// Invite and link codes: six characters with no look-alikes.
import { z } from 'zod';
import { failing } from './problems';

export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

/** Room for a whole share message, with the longest name that a space can have. */
const MOST_PASTED = 1000;
const CODE_SHAPE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

function readCode(raw: string): string {
  const text = raw.normalize('NFKC');
  const joined = text.replace(/[\s\u200b\u2010-\u2015\u2212._-]/g, '').toUpperCase();
  // The last word that fits: a share message names its space first, and SUMMER has the shape of a code too.
  const words = text.split(/[^0-9a-z]+/i).reverse();
  const pasted = [...words, ...words.map((word) => word.toUpperCase())].find((word) => CODE_SHAPE.test(word));
  return pasted ?? joined.replace(/[^0-9A-Z]/g, '?');
}

/**
 * Case, spaces, hyphens and full-width characters do not matter, nor does the message around a pasted code. A code of the
 * wrong shape is simply unknown.
 */
export const typedCode = z
  .string()
  .refine((raw) => raw.length <= MOST_PASTED, failing('too_long', CODE_LENGTH))
  .overwrite(readCode)
  .refine(Boolean, failing('required'));
