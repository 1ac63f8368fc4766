// The ledger.
import type { Api, Context } from '../context';

export function ledgerRoutes(_app: Api, _context: Context): void {}
