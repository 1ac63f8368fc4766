// Korea's public holidays. The server supplies them so that a new year needs no new app.
import { holidayListSchema } from '@core/holidays';
import type { Api, Context } from '../context';
import { loadHolidays } from './list';

export function holidayRoutes(app: Api, { holidaysFile }: Context): void {
  const holidays = loadHolidays(holidaysFile);
  app.get('/holidays', { schema: { response: { 200: holidayListSchema } } }, async () => holidays);
}
