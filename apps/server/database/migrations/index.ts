// The database's format. Each migration runs once, in the order of its name. Never change a released one.
import * as first from './001-first';
import * as quotes from './002-quotes';
import * as sessions from './003-sessions';
import * as inbox from './004-inbox';
import * as repeats from './005-repeats';
import * as ledger from './006-ledger';
import * as limits from './007-limits';
import * as retractions from './008-retractions';

export const MIGRATIONS = {
  '001-first': first,
  '002-quotes': quotes,
  '003-sessions': sessions,
  '004-inbox': inbox,
  '005-repeats': repeats,
  '006-ledger': ledger,
  '007-limits': limits,
  '008-retractions': retractions,
};
