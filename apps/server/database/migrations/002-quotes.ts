// Inbox items name what they quote, posts count their comments, and schedules can be found by when they changed.
import { sql } from 'kysely';
import type { Db } from '../store';

const STATEMENTS = `
alter table inbox_items add column "quotedId" text;
update inbox_items set "quotedId" = (select id from posts where id = "targetId" and deleted = 0)
  where event = 'post_added';
update inbox_items set "quotedId" = (
    select min(id) from comments where "postId" = "targetId" and comments."createdAt" = inbox_items."createdAt"
      and coalesce("authorId", '') = coalesce("actorId", '')
  ) where event = 'comment_added';
update inbox_items set title = '' where event in ('post_added', 'comment_added') and "quotedId" is null;
update users set "inboxStamp" = "inboxStamp" + 1
  where id in (select "userId" from inbox_items where "targetType" = 'post' and title = '');
create index inbox_by_quote on inbox_items ("quotedId") where "quotedId" is not null;

alter table posts add column "commentCount" integer not null default 0;
update posts set "commentCount" = (select count(*) from comments where "postId" = posts.id);

create index schedules_by_change on schedules ("feedId", "updatedAt");
create index schedule_exits_by_time on schedule_exits ("feedId", at)`;

export async function up(db: Db): Promise<void> {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
