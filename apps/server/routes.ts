// Every feature's routes. A new feature adds one line here.
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { childRoutes } from './children/routes';
import type { Api, Context } from './context';
import { holidayRoutes } from './holidays/routes';
import { healthRoutes } from './http/health';
import { importRoutes } from './imports/routes';
import { inboxRoutes } from './inbox/routes';
import { inviteRoutes } from './invites/routes';
import { ledgerRoutes } from './ledger/routes';
import { liveRoutes } from './live/routes';
import type { LocalIssuer } from './local/issuer';
import { localRoutes } from './local/routes';
import { memberRoutes } from './members/routes';
import { newsRoutes } from './news/routes';
import { scheduleRoutes } from './schedules/routes';
import { spaceRoutes } from './spaces/routes';
import { syncRoutes } from './sync/routes';

export function addRoutes(app: Api, context: Context, localIssuer: LocalIssuer | undefined): void {
  healthRoutes(app, context);
  if (localIssuer) localRoutes(app, context, localIssuer);
  authRoutes(app, context, localIssuer !== undefined);
  accountRoutes(app, context);
  spaceRoutes(app, context);
  inviteRoutes(app, context);
  scheduleRoutes(app, context);
  syncRoutes(app, context);
  inboxRoutes(app, context);
  memberRoutes(app, context);
  newsRoutes(app, context);
  childRoutes(app, context);
  ledgerRoutes(app, context);
  importRoutes(app, context);
  holidayRoutes(app, context);
  liveRoutes(app, context);
}
