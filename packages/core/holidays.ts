// Korea's public holidays, as the server hands them to the app.
import { z } from 'zod';

const inBothLanguages = z.object({ ko: z.string(), en: z.string() });

const holidaySchema = z.object({
  date: z.string(),
  name: inBothLanguages,
  shortName: inBothLanguages.describe("Short enough for a month's cell"),
  substitute: z.boolean().describe('A day off in place of a holiday that fell on a weekend or on another holiday'),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const holidayListSchema = z.object({
  years: z.array(z.number()).describe('The years that the server has data for'),
  items: z.array(holidaySchema).describe('One for each date, in order'),
});
export type HolidayList = z.infer<typeof holidayListSchema>;
