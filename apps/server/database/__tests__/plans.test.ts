// Every query that the routes run reaches its rows through an index, so its cost does not follow the tables' size.
import { CompiledQuery, DefaultQueryExecutor, sql } from 'kysely';
import { ON_POSTGRES, serverForTests } from '../../__tests__/harness';

const server = serverForTests();

async function queriesDuring(work: () => Promise<unknown>): Promise<CompiledQuery[]> {
  const spy = jest.spyOn(DefaultQueryExecutor.prototype, 'executeQuery');
  await work();
  const queries = spy.mock.calls.map(([query]) => query);
  spy.mockRestore();
  return queries.filter((query) => /^(select|update|delete) /.test(query.sql));
}

function planOf(query: CompiledQuery): Promise<string> {
  return server.db.transaction().execute(async (trx) => {
    // Small tables are quicker to scan, so PostgreSQL is asked what it would do with large ones.
    if (ON_POSTGRES)
      await sql`set local enable_seqscan = off; set local enable_mergejoin = off; set local enable_hashjoin = off; set local jit = off`.execute(
        trx,
      );
    const explain = `${ON_POSTGRES ? 'explain' : 'explain query plan'} ${query.sql}`;
    const { rows } = await trx.executeQuery<any>(CompiledQuery.raw(explain, [...query.parameters]));
    return rows.map((row) => row.detail ?? row['QUERY PLAN']).join('\n');
  });
}

test('no query scans a table, and none that reads a history sorts it', async () => {
  const queries = await queriesDuring(async () => {
    const { mum, dad, spaceId } = await server.family();
    await (await mum.listen()).next();
    await dad.redeem('000000');
    const added = await mum.add({ spaceId });
    const { cursor } = await dad.sync();
    await dad.ok('PUT', `/schedules/${added.id}/done`, { done: true });
    await dad.ok('POST', '/inbox/reminders', { items: [{ scheduleId: added.id, rangAt: server.instant() }] });
    await mum.edit(added, { spaceId: null });
    await dad.edit(added, { title: 'Late' });
    await mum.ok('DELETE', `/schedules/${added.id}`);
    for (const path of ['/me', `/schedules?since=${cursor}`, '/inbox?before=9']) await dad.ok('GET', path);
    await dad.ok('POST', '/inbox/read', { upTo: 9 });
    await dad.ok('POST', '/inbox/read', { id: added.id });
    await dad.sync(server.instant());
    const post = await mum.ok('POST', '/posts', { spaceId, body: 'Picnic' });
    const comment = await dad.ok('POST', '/comments', { postId: post.id, body: 'Yes' });
    for (const path of [`/posts?spaceId=${spaceId}&before=9`, `/comments?postId=${post.id}`]) await dad.ok('GET', path);
    await mum.ok('PATCH', `/posts/${post.id}`, { body: 'Lunch' });
    for (const path of [`/comments/${comment.id}`, `/posts/${post.id}`]) await mum.ok('DELETE', path);
    await mum.ok('PATCH', `/spaces/${spaceId}/members/${dad.id}`, { role: 'viewer' });
    await mum.ok('DELETE', `/spaces/${spaceId}`);
    await dad.ok('DELETE', '/account');
    await mum.ok('PATCH', '/me', { displayName: 'Mother', prefs: { invites: false } });
    await mum.ok('POST', '/auth/logout');
  });
  const distinct = new Map(queries.map((query) => [query.sql, query]));
  expect(distinct.size).toBeGreaterThan(35);

  const faults = [];
  for (const query of distinct.values()) {
    const plan = await planOf(query);
    const scans = /(^SCAN|Seq Scan on) (?!history|seen)/m.test(plan);
    const sorts = !ON_POSTGRES && /^select.* limit \?$/.test(query.sql) && plan.includes('TEMP B-TREE');
    const wadesThroughRead = /"read" = 0 (order|and "seq")/.test(query.sql) && !plan.includes('inbox_unread');
    const wadesThroughOld = query.sql.includes('min(rev') && !ON_POSTGRES && !/_by_change[^]*_by_time/.test(plan);
    if (scans || sorts || wadesThroughRead || wadesThroughOld) faults.push(`${query.sql}\n${plan}`);
  }
  expect(faults).toEqual([]);
});

test('a sync with no changes is two queries, the session included', async () => {
  const { mum, spaceId } = await server.family();
  await mum.add({ spaceId });
  const { cursor } = await mum.sync();
  expect(await queriesDuring(() => mum.sync(cursor))).toHaveLength(2);
});
