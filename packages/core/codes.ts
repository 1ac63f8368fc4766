// Invite and link codes: six characters with no look-alikes.
import { z } from 'zod';
import { failing } from './problems';

export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

/** Case, spaces, hyphens and full-width characters do not matter. A code of the wrong shape is simply unknown. */
export const typedCode = z
  .string()
  .refine((raw) => raw.length <= 100, failing('too_long', CODE_LENGTH))
  .overwrite((raw) =>
    raw
      .normalize('NFKC')
      .replace(/[\s\u200b\u2010-\u2015\u2212._-]/g, '')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '?'),
  )
  .refine(Boolean, failing('required'));
