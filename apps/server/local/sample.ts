// Makes a fresh sample household through the same functions as real writes.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { SignedIn } from '@core/account';
import { HOUR_MS, MINUTE_MS, shiftDay } from '@core/days';
import { dayField, wholeNumber } from '@core/fields';
import { repeatInput } from '@core/repeat-rule';
import type { Schedule, ScheduleTimes } from '@core/schedule';
import { firstDayOf } from '@core/series';
import type { SpaceType } from '@core/space';
import { createUser } from '../account/users';
import { openSession } from '../auth/sessions';
import type { Write } from '../database/write';
import { createInvite, redeemInvite } from '../invites/invites';
import { addComment } from '../news/comments';
import { addPost } from '../news/posts';
import { tickSchedule } from '../schedules/actions';
import { tickOccurrence } from '../schedules/occurrence-actions';
import { saveSchedule } from '../schedules/save';
import { createSpace } from '../spaces/joining';
import { LOCAL_SUBJECT } from './issuer';
import { SAMPLE_NEWS, SAMPLE_PEOPLE, SAMPLE_SCHEDULES, SAMPLE_SPACES, type SampleSchedule } from './sample-content';
import { fillSampleLedger } from './sample-ledger';

export const sampleInput = z.object({
  language: z.enum(['en', 'ko']),
  today: dayField,
  utcOffsetMinutes: wholeNumber(-14 * 60, 14 * 60).describe('Minutes ahead of UTC: 540 in Seoul'),
  timeZone: repeatInput.shape.timeZone.default('UTC').describe('The zone of its repeating schedules'),
});
type SampleInput = z.infer<typeof sampleInput>;

function timesOf({ day, time }: SampleSchedule, { today, utcOffsetMinutes }: SampleInput): ScheduleTimes {
  const date = shiftDay(today, day);
  if (!time) return { allDay: true, start: date, end: date };
  const start = Date.parse(`${date}T${time}Z`) - utcOffsetMinutes * MINUTE_MS;
  return { allDay: false, start: new Date(start).toISOString(), end: new Date(start + HOUR_MS).toISOString() };
}

/** Signs in as Mum. */
export async function createSampleHousehold(write: Write, input: SampleInput): Promise<SignedIn> {
  const { language } = input;
  const people: Record<string, string> = {};
  for (const [key, person] of Object.entries(SAMPLE_PEOPLE)) {
    const identity = { provider: 'kakao', providerSubject: LOCAL_SUBJECT + randomUUID() } as const;
    people[key] = await createUser(write, identity, {
      displayName: person[language],
      birthYear: person.birthYear,
      kind: 'adult',
    });
  }
  const mum = people.mum!;

  const spaceIds = new Map<SpaceType | undefined, string>();
  for (const space of SAMPLE_SPACES) {
    const { id } = await createSpace(write, mum, { type: space.type, name: space[language] });
    spaceIds.set(space.type, id);
    for (const [guest, role] of space.guests) {
      const { code } = await createInvite(write, mum, { spaceId: id, role });
      await redeemInvite(write, people[guest]!, { code });
    }
  }

  for (const schedule of SAMPLE_SCHEDULES) {
    const [id, author] = [randomUUID(), people[schedule.by ?? 'mum']!];
    const saved = (await saveSchedule(write, author, id, {
      ...timesOf(schedule, input),
      spaceId: spaceIds.get(schedule.space) ?? null,
      title: schedule[language],
      memo: schedule.memo?.[language] ?? '',
      reminderMin: schedule.reminderMin ?? null,
      repeat: schedule.rule ? { rule: schedule.rule, timeZone: input.timeZone } : null,
      assigneeIds: schedule.named?.map((person) => people[person]!),
      updatedAt: write.at,
    })) as Schedule;
    if (schedule.done && saved.repeat) await tickOccurrence(write, author, { id, date: firstDayOf(saved) }, true);
    else if (schedule.done) await tickSchedule(write, author, id, true);
  }
  for (const post of SAMPLE_NEWS) {
    const { id: postId } = await addPost(write, people[post.by]!, {
      spaceId: spaceIds.get('family')!,
      body: post[language],
    });
    for (const comment of post.comments)
      await addComment(write, people[comment.by]!, { postId, body: comment[language] });
  }
  await fillSampleLedger(write, mum, input);
  return openSession(write, mum, { provider: 'kakao', localMode: true });
}
