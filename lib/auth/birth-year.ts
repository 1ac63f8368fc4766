// Reads a birth year as people type it: 1985, " 1985 ", 1985년, or in full-width digits.
import { birthYearField } from '@core/account';

/** Null unless it is a year in which a living person can have been born. */
export function readBirthYear(typed: string, thisYear: number): number | null {
  const year = Number(/^(\d{4})(?:년생?)?$/.exec(typed.normalize('NFKC').replace(/\s/g, ''))?.[1]);
  return birthYearField.validate(year) && year <= thisYear ? year : null;
}
