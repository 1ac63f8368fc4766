// A two-child household's quarter, entered through the screens while counting the taps that it would take on a phone.
// Dates and times are charged as Android's dialogs take them. The letters of a title are not taps.
import type { Locator, Page } from '@playwright/test';
import { button, checkbox, chip, expect, field, sheet, test } from './harness';

/** Open it, the hour, the minute, AM or PM, and OK. */
const TAPS_FOR_A_TIME = 5;
/** Open it, the day, and OK; and one more for each month turned. */
const TAPS_FOR_A_DATE = 3;

function thumbOn(page: Page) {
  const monthOf = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const thumb = {
    taps: 0,
    /** A swipe to bring something into view counts as a tap. */
    async reach(target: Locator, taps: number) {
      const offset = () =>
        page.evaluate(() => [...document.querySelectorAll('div')].reduce((sum, { scrollTop }) => sum + scrollTop, 0));
      const before = await offset();
      await target.scrollIntoViewIfNeeded();
      thumb.taps += taps + Number((await offset()) !== before);
    },
    async tap(...targets: Locator[]) {
      for (const target of targets) {
        await thumb.reach(target, 1);
        await target.click();
      }
    },
    async pick(label: string, value: string) {
      const input = page.getByLabel(label);
      const turns = Math.abs(monthOf(value) - monthOf(await input.inputValue()));
      await thumb.reach(input, label.endsWith('time') ? TAPS_FOR_A_TIME : TAPS_FOR_A_DATE + turns);
      await input.fill(value);
    },
    /** The field, each digit, and putting the keypad away. */
    async key(label: string, digits: string) {
      await thumb.reach(field(page, label), digits.length + 2);
      await field(page, label).fill(digits);
    },
  };
  return thumb;
}

interface Plan {
  title: string;
  who?: string[];
  /** Today, Tuesday 2 March, if not given. */
  day?: string;
  /** All day if not given. */
  starts?: string;
  /** An hour later if not given. */
  ends?: string;
  endDay?: string;
  repeat?: string;
  every?: number;
  /** Each is switched on or off; the start's is on to begin with. */
  weekdays?: string[];
  until?: string;
  lunar?: [string, string];
  reminder?: string;
  /** How often it happens from March to May. */
  expected: number;
}

const SCHOOL_DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const besides = (day: string) => SCHOOL_DAYS.filter((other) => other !== day);
const weekly = { repeat: 'Every week' };

const QUARTER: Plan[] = [
  {
    title: 'English',
    who: ['Seoyeon', 'Mina'],
    starts: '16:30',
    ends: '18:00',
    ...weekly,
    weekdays: besides('Thursday'),
    until: '2027-05-28',
    reminder: '30 min',
    expected: 38,
  },
  { title: 'Piano', who: ['Seoyeon'], starts: '17:00', ...weekly, weekdays: ['Thursday'], expected: 26 },
  { title: 'Taekwondo', who: ['Doyun'], starts: '15:00', ...weekly, weekdays: besides('Tuesday'), expected: 65 },
  { title: 'Swimming', who: ['Seoyeon', 'Doyun'], day: '2027-03-06', starts: '10:00', ...weekly, expected: 13 },
  {
    title: 'Pick-up',
    who: ['Mina'],
    starts: '17:30',
    ends: '18:00',
    ...weekly,
    every: 2,
    weekdays: besides('Tuesday'),
    expected: 34,
  },
  {
    title: 'Pick-up',
    who: ['Jun'],
    day: '2027-03-08',
    starts: '17:30',
    ends: '18:00',
    ...weekly,
    every: 2,
    weekdays: besides('Monday'),
    expected: 31,
  },
  {
    title: 'Night shift',
    who: ['Jun'],
    day: '2027-03-04',
    starts: '22:00',
    ends: '07:00',
    repeat: 'Every day',
    every: 4,
    expected: 23,
  },
  { title: 'Recycling', day: '2027-03-04', starts: '20:00', ...weekly, expected: 13 },
  { title: 'Dentist', who: ['Doyun', 'Mina'], day: '2027-03-25', starts: '14:00', expected: 1 },
  { title: 'Parents’ evening', day: '2027-04-14', starts: '19:00', expected: 1 },
  {
    title: 'Grandma’s birthday',
    repeat: 'Every lunar year',
    lunar: ['3', '15'],
    reminder: 'The day before',
    expected: 1,
  },
  { title: 'Sports day', day: '2027-04-30', expected: 1 },
  { title: 'Jeju', day: '2027-05-13', endDay: '2027-05-16', expected: 1 },
];

test('a family’s quarter takes fewer than 300 taps', async ({ world }) => {
  const [mina, ...others] = await Promise.all(['Mina', 'Jun', 'Seoyeon', 'Doyun'].map((name) => world.account(name)));
  await mina!.createSpace('Our family', { editors: others });
  const { page } = await world.open(mina);
  const [thumb, form] = [thumbOn(page), sheet(page)];

  for (const plan of QUARTER) {
    await thumb.tap(button(page, 'Add schedule'));
    // The title has the keyboard already, and one tap puts it away.
    await thumb.reach(field(form, 'Title'), 1);
    await field(form, 'Title').fill(plan.title);
    await thumb.tap(chip(form, 'Our family'), ...(plan.who ?? []).map((name) => checkbox(form, name)));
    if (!plan.starts) await thumb.tap(form.getByRole('switch', { name: 'All day' }));
    const picks = {
      'Starts date': plan.day,
      'Starts time': plan.starts,
      'Ends date': plan.endDay,
      'Ends time': plan.ends,
    };
    for (const [label, value] of Object.entries(picks)) if (value) await thumb.pick(label, value);
    if (plan.repeat) await thumb.tap(button(form, /^Repeat,/), chip(form, plan.repeat));
    await thumb.tap(...(plan.weekdays ?? []).map((name) => checkbox(form, name)));
    for (let every = 1; every < (plan.every ?? 1); every++) await thumb.tap(button(form, /apart: more$/));
    if (plan.lunar) {
      await thumb.key('Lunar month', plan.lunar[0]);
      await thumb.key('Lunar day', plan.lunar[1]);
    }
    if (plan.until) {
      await thumb.tap(chip(form, 'On a date'));
      await thumb.pick('Last day date', plan.until);
    }
    if (plan.reminder) await thumb.tap(chip(form, plan.reminder));
    await thumb.tap(button(form, 'Save'));
    await expect(page.locator('[role=dialog]')).toHaveCount(0);
  }

  const counts = [];
  for (const { id } of await mina!.schedules()) {
    counts.push((await mina!.call('GET', `/schedules/${id}/occurrences?from=2027-03-01&to=2027-05-31`)).items.length);
  }
  expect(counts).toEqual(QUARTER.map(({ expected }) => expected));
  console.log(`${counts.reduce((sum, count) => sum + count)} occurrences took ${thumb.taps} taps`);
  expect(thumb.taps).toBeLessThan(300);
});
