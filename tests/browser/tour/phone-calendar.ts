// Calendar sync as a phone shows it. A browser has no calendars, so the test swaps a double into the bundle it is served.
import type { PhoneCalendars, PhoneEvent } from '@/lib/device/ports/calendars';
import { button, expect } from '../harness';
import type { Tour } from '../harness/tour';

/** Runs in the page. */
function installCalendars() {
  const events: PhoneEvent[] = [
    '치과 정기 검진',
    'Parents’ evening at Hanbit Primary School',
    '',
    'Book club',
    '수영',
    'Vet',
    'Swim',
  ].map((title, n) => {
    const at = (hours: number) =>
      new Date((Math.ceil(Date.now() / 3_600_000) + (6 - n) * 24 + hours) * 3_600_000).toISOString();
    return {
      id: `${n}`,
      calendarId: 'home',
      title,
      notes: '',
      start: at(0),
      end: at(1),
      allDay: false,
      repeats: title === 'Swim',
    };
  });
  const phone = { permission: 'unasked' as Awaited<ReturnType<PhoneCalendars['permission']>>, events };
  const find = async (id: string) => phone.events.find((event) => event.id === id) ?? null;
  const calendarsDouble: PhoneCalendars = {
    permission: async () => phone.permission,
    ask: async () => void (phone.permission = 'granted'),
    zoneIsCurrent: () => true,
    list: async () => [
      { id: 'home', name: '우리 집', source: 'iCloud', writable: true, visible: true },
      { id: 'work', name: 'mina.kim.hanbit@example.com', source: 'Google', writable: true, visible: true },
      { id: 'holidays', name: '대한민국 공휴일', source: 'Subscribed', writable: false, visible: false },
    ],
    events: async (id) => phone.events.filter(({ calendarId }) => calendarId === id),
    find,
    async create(calendarId, content) {
      phone.events.push({ ...content, id: crypto.randomUUID(), calendarId, repeats: false });
      return phone.events.at(-1)!;
    },
    update: async ({ id }, change) => Object.assign((await find(id))!, change),
    remove: async ({ id }) => void (phone.events = phone.events.filter((event) => event.id !== id)),
  };
  return Object.assign(window, { phone, calendarsDouble }).calendarsDouble;
}

export async function show({ page, say, inspect }: Tour) {
  const { phoneCalendar: words } = say;
  await page.route('**/_expo/**/*.js', async (route) => {
    const source = await (await route.fetch()).text();
    // What Metro makes of lib/device/phone-calendar.web.ts.
    const getter = /("phoneCalendars",\{enumerable:!0,get:function\(\)\{return )\w+/;
    const body = source.replace(getter, (_, head) => `${head}window.calendarsDouble??(${installCalendars})()`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });

  await page.goto('/settings/calendar');
  await expect(button(page, words.unasked.allow)).toBeVisible();
  await inspect('calendar-sync-unasked');
  await button(page, words.unasked.allow).click();
  await page.getByRole('switch', { name: /우리 집/ }).click();
  await expect(page.getByText(words.status.last)).toBeVisible();
  await expect(page.getByText(words.status.never)).toBeHidden();
  await inspect('calendar-sync-choices');

  await page.evaluate('phone.events = phone.events.filter(({ repeats }) => repeats)');
  await button(page, words.status.now).click();
  await page.getByText(words.doubts.personal.message).scrollIntoViewIfNeeded();
  await inspect('calendar-sync-deletions');
  await button(page, words.doubts.keep).click();

  await button(page, say.common.back).click();
  await page.getByText('Swim', { exact: true }).first().click();
  await button(page, words.dismiss.label).click();
  await inspect('calendar-sync-dismiss');
  await button(page, say.common.cancel).click();

  await page.evaluate('phone.permission = "denied"; document.dispatchEvent(new Event("visibilitychange"))');
  await button(page, words.banner.review).click();
  await expect(button(page, words.endPaused)).toBeVisible();
  await inspect('calendar-sync-paused');
}
