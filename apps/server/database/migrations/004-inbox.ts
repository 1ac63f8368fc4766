// Inboxes lose what their readers may no longer see, and fold runs of additions. Spaces that shared a colour get their own.
import { sql } from 'kysely';
import type { Db } from '../store';

// As they were when this was written: a migration does not follow later changes.
const RUN_GAP_MS = 3_600_000;
const FOLD_FROM = 3;
const COLOURS = 10;

const OUTSIDE = `"spaceId" is not null and not exists (
  select 1 from memberships where memberships."spaceId" = inbox_items."spaceId"
    and memberships."userId" = inbox_items."userId" and status = 'active')`;

// Of a space that someone has lost, the last item stays if it is the notice of that. Every device fetches its Inbox again.
const STATEMENTS = `
alter table inbox_items add column "runSeq" integer;
alter table inbox_items add column "runSize" integer not null default 1;
alter table inbox_items add column folded integer not null default 0;
create index inbox_by_space on inbox_items ("spaceId", "userId", "runSeq", seq) where "spaceId" is not null;
create index inbox_unfolded on inbox_items ("userId", seq) where folded = 0;
drop index inbox_by_actor;
create index inbox_by_actor on inbox_items ("actorId", folded, event, "createdAt") where "actorId" is not null;

update inbox_items set "quotedId" = substr(detail, 13, 36), detail = '{}' where detail like '{"childId":%';
update inbox_items set title = '' where event = 'post_deleted';
update inbox_items set "spaceId" = null, "actorId" = null
  where ("userId", seq) in (select "userId", max(seq) from inbox_items where ${OUTSIDE} group by "userId", "spaceId")
    and (event in ('you_were_removed', 'space_deleted') or (event = 'child_unlinked' and "quotedId" = "userId"));
delete from inbox_items where ${OUTSIDE};
update users set "inboxStamp" = "inboxStamp" + 1;

alter table child_links add column "membersOnly" integer not null default 0;
update child_links set "childName" = '' where state = 'revoked' and "childUserId" is null`;

/** Splits one person's additions, oldest first, into runs of `seq`. */
function runsIn(additions: { seq: number; spaceId: unknown; actorId: unknown; createdAt: string }[]): number[][] {
  const runs: number[][] = [];
  const latest = new Map<string, { run: number[]; at: number }>();
  for (const { seq, spaceId, actorId, createdAt } of additions) {
    const [key, at] = [`${spaceId} ${actorId}`, Date.parse(createdAt)];
    const earlier = latest.get(key);
    const run = earlier && at - earlier.at < RUN_GAP_MS ? earlier.run : [];
    if (run.length === 0) runs.push(run);
    run.push(seq);
    latest.set(key, { run, at });
  }
  return runs;
}

async function foldRuns(db: Db, userId: string): Promise<void> {
  const additions = await db
    .selectFrom('inbox_items')
    .select(['seq', 'spaceId', 'actorId', 'createdAt'])
    .where('userId', '=', userId)
    .where('event', '=', 'schedule_added')
    .where('spaceId', 'is not', null)
    .orderBy('seq')
    .execute();
  for (const run of runsIn(additions).filter(({ length }) => length >= FOLD_FROM)) {
    for (const [index, seq] of run.entries()) {
      await db
        .updateTable('inbox_items')
        .set({ runSeq: run[0], runSize: index + 1, folded: seq === run.at(-1) ? 0 : 1 })
        .where('userId', '=', userId)
        .where('seq', '=', seq)
        .execute();
    }
  }
}

/** The earlier of two spaces keeps the colour. */
async function partColours(db: Db, userId: string): Promise<void> {
  const seats = await db
    .selectFrom('memberships')
    .select(['spaceId', 'colour'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('slot')
    .execute();
  const used = seats.map(({ colour }) => colour);
  const free = [...Array(COLOURS).keys()].filter((colour) => !used.includes(colour));
  const clashing = seats.filter(({ colour }, index) => used.indexOf(colour) < index).slice(0, free.length);
  for (const [index, { spaceId }] of clashing.entries()) {
    await db
      .updateTable('memberships')
      .set({ colour: free[index] })
      .where('userId', '=', userId)
      .where('spaceId', '=', spaceId)
      .execute();
    await sql`update users set "householdStamp" = "householdStamp" + 1 where id = ${userId}`.execute(db);
  }
}

export async function up(db: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
  for (const { id } of await db.selectFrom('users').select('id').execute()) {
    await foldRuns(db, id);
    await partColours(db, id);
  }
}
