// The form with each kind of repeat, a series' detail, and the question about how far a change reaches.
import { button, checkbox, chip, expect, field, row, sheet } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ page, say: { common, reminders, schedule }, inspect }: Tour) {
  const { form, repeat } = schedule;
  const title = '영어 English';
  await button(page, common.add.schedule).click();
  await field(page, form.title).fill(title);
  await page.getByRole('radiogroup', { name: form.whose }).getByRole('radio').nth(1).click();
  for (const place of [1, 2])
    await page.getByRole('group', { name: form.who }).getByRole('checkbox').nth(place).click();
  await chip(page, schedule.reminder.m10).click();
  const unfold = button(sheet(page), new RegExp(`^${repeat.label},`));
  await unfold.click();
  await chip(page, repeat.unit.lunarYear).click();
  await chip(page, repeat.endsOn).click();
  await inspect('repeat-lunar');
  await chip(page, repeat.unit.month).click();
  await chip(page, repeat.endsAfter).click();
  await inspect('repeat-monthly');
  await chip(page, repeat.unit.week).click();
  await checkbox(page, common.dates.weekdays.split(' ')[5]!).click();
  await unfold.click();
  await inspect('repeat-weekly');
  await button(page, common.save).click();
  await expect(sheet(page)).toHaveCount(0);

  await row(page, title).click();
  await button(page, new RegExp(`^${reminders.own.label},`)).click();
  await inspect('repeat-detail');
  await button(page, common.edit).click();
  await field(page, form.memo).fill('www.example.com');
  await button(page, common.save).click();
  await expect(chip(page, schedule.scope.one)).toBeChecked();
  await inspect('repeat-scope');
}
