// Every route, tried by every kind of person on a household's own records. A route with no row here fails the test.
import { randomUUID } from 'node:crypto';
import { serverForTests } from './harness';
import { shiftDay } from '@core/days';

const server = serverForTests();
const SECRET = 'Only ours';
const DEAD_CODE = { code: '222222' };
const FORGED = { provider: 'google', token: 'forged' };
const DATE = '2027-03-02';
const ON_DATE = { allDay: true, start: DATE, end: DATE };
const NEXT_DATE = '2027-03-03';
const CHILD = { childName: 'Hana', birthYear: 2019, consentVersion: '1' };

async function household() {
  const { visitor } = server;
  const { mum: owner, dad: editor, spaceId } = await server.family();
  const [viewer, removed, stranger] = await Promise.all(['Gran', 'Aunt', 'Nobody'].map((name) => visitor.signIn(name)));
  await owner.bringIn(viewer, spaceId, 'viewer');
  await owner.bringIn(removed, spaceId);
  await owner.ok('DELETE', `/spaces/${spaceId}/members/${removed.id}`);
  const child = await server.childOf(owner, spaceId);
  const post = await owner.ok('POST', '/posts', { spaceId, body: SECRET });
  const category = await owner.ok('PUT', `/ledger/categories/${randomUUID()}`, { name: SECRET, kind: 'expense' });
  const money = { type: 'expense', amount: 1000, categoryId: category.id, memo: SECRET };
  const terms = { ...money, date: '2027-03-02', dayOfMonth: 1, startMonth: '2027-03' };
  const made = {
    schedules: await owner.add({ spaceId, title: SECRET }),
    series: await owner.add({
      spaceId,
      title: SECRET,
      ...ON_DATE,
      repeat: { rule: 'FREQ=DAILY', timeZone: 'Asia/Seoul' },
    }),
    posts: post,
    comments: await owner.ok('POST', '/comments', { postId: post.id, body: SECRET }),
    invites: await owner.ok('POST', '/invites', { spaceId, role: 'viewer' }),
    'child-links': await owner.ok('POST', '/child-links', { spaceId, ...CHILD }),
    categories: category,
    entries: await owner.ok('PUT', `/ledger/entries/${randomUUID()}`, terms),
    recurring: await owner.ok('PUT', `/ledger/recurring/${randomUUID()}`, terms),
    spaces: { id: spaceId },
    sessions: (await owner.ok('GET', '/auth/sessions')).items[0],
  };
  const people = { owner, editor, viewer, child, removed, stranger, signedOut: visitor };
  return { people, made, spaceId, terms, splits: { count: 0 } };
}

const ANYONE = '200 200 200 200 200 200 200';
const SIGNED_IN = '200 200 200 200 200 200 401';
const ADULTS = '200 200 200 403 200 200 401';
const MEMBERS = '200 200 200 200 404 404 401';
const ADULT_MEMBERS = '200 200 200 403 404 404 401';
const TICKERS = '200 200 403 200 404 404 401';
const EDITORS = '200 200 403 403 404 404 401';
const OWNER = '200 403 403 403 404 404 401';
const LEDGER_OWNER = '200 403 403 403 403 403 401';

const inSpace = ({ spaceId }) => ({ spaceId });
const occurrenceEdit = ({ people, spaceId }) =>
  people.owner.draft({ spaceId, allDay: true, start: NEXT_DATE, end: NEXT_DATE });
/** Each split takes the end of the series, so the next must start a day earlier. */
function split({ people, spaceId, splits }) {
  const date = shiftDay(NEXT_DATE, 10 - splits.count++);
  return { date, id: randomUUID(), schedule: people.owner.draft({ spaceId, allDay: true, start: date, end: date }) };
}
const asOwner = ({ people }) => ({ userId: people.owner.id, month: '2027-03' });

/** Statuses for owner, editor, viewer, child, removed member, stranger and signed-out (200 is any success); input. */
const TABLE: Record<string, [string, ((scene: any) => object)?]> = {
  'GET /health': [ANYONE],
  'GET /auth/options': [ANYONE],
  'POST /local/token': [ANYONE, () => ({ provider: 'kakao', subject: 'someone' })],
  'POST /local/sample': [ANYONE, () => ({ language: 'en', today: '2027-03-02', utcOffsetMinutes: 0 })],
  'POST /auth/login': ['400 400 400 400 400 400 400', () => FORGED],
  'POST /auth/logout': [SIGNED_IN],
  'POST /auth/link': ['400 400 400 400 400 400 401', () => FORGED],
  'POST /auth/confirm': ['400 400 400 400 400 400 401', () => FORGED],
  'DELETE /auth/link/{provider}': ['409 409 409 409 409 409 401'],
  'GET /auth/sessions': [SIGNED_IN],
  'DELETE /auth/sessions': [SIGNED_IN],
  'DELETE /auth/sessions/{id}': ['200 404 404 404 404 404 401'],
  'DELETE /account': ['409 200 200 403 200 200 401'],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, () => ({ lockEnabled: true })],
  'GET /spaces': [SIGNED_IN],
  'POST /spaces': [ADULTS, () => ({ type: 'friends', name: 'Club' })],
  'PATCH /spaces/{id}': [OWNER, () => ({ name: 'Home' })],
  'DELETE /spaces/{id}': [OWNER],
  'GET /spaces/{id}/members': [MEMBERS],
  'PATCH /spaces/{id}/members/{userId}': [OWNER, () => ({ role: 'editor' })],
  'DELETE /spaces/{id}/members/{userId}': [OWNER],
  'POST /invites': [OWNER, ({ spaceId }) => ({ spaceId, role: 'editor' })],
  'GET /invites': [OWNER, inSpace],
  'POST /invites/{id}/revoke': [OWNER],
  'POST /invites/redeem': ['410 410 410 403 410 410 401', () => DEAD_CODE],
  'PATCH /child-links/{id}': [OWNER, () => CHILD],
  'POST /child-links': [EDITORS, ({ spaceId }) => ({ spaceId, ...CHILD })],
  'GET /child-links': [ADULT_MEMBERS, inSpace],
  'POST /child-links/{id}/revoke': [OWNER],
  'POST /child-links/redeem': ['400 400 400 400 400 400 400', () => ({ ...FORGED, ...DEAD_CODE })],
  'POST /child-links/accept': ['409 409 409 410 409 409 401', () => DEAD_CODE],
  'GET /schedules': [SIGNED_IN],
  'GET /schedules/{id}': [MEMBERS],
  'PUT /schedules/{id}': [EDITORS, ({ people, made }) => people.owner.editOf(made.schedules, { title: 'Moved' })],
  'PUT /schedules/{id}/done': [TICKERS, () => ({ done: true })],
  'DELETE /schedules/{id}': [EDITORS],
  'GET /schedules/{id}/occurrences': [MEMBERS, () => ({ from: DATE, to: NEXT_DATE })],
  'GET /schedules/{id}/occurrences/{date}': [MEMBERS],
  'PUT /schedules/{id}/occurrences/{date}': [EDITORS, occurrenceEdit],
  'PUT /schedules/{id}/occurrences/{date}/done': [TICKERS, () => ({ done: true })],
  'DELETE /schedules/{id}/occurrences/{date}': [EDITORS],
  'DELETE /schedules/{id}/occurrences/{date}/following': [EDITORS],
  'POST /schedules/{id}/split': [EDITORS, split],
  'PUT /schedules/{id}/reminder': [MEMBERS, () => ({ reminderMin: 10 })],
  'DELETE /schedules/{id}/reminder': [MEMBERS],
  'PUT /spaces/{id}/muted': [MEMBERS, () => ({ muted: true })],
  'POST /imports': [SIGNED_IN, () => ({ items: [{}] })],
  'POST /imports/deleted': [SIGNED_IN, ({ made }) => ({ items: [made.schedules.id] })],
  'GET /posts': [MEMBERS, inSpace],
  'POST /posts': [EDITORS, ({ spaceId }) => ({ spaceId, body: 'Hello' })],
  'GET /posts/{id}': [MEMBERS],
  'PATCH /posts/{id}': [OWNER, () => ({ body: 'Hello' })],
  'DELETE /posts/{id}': [OWNER],
  'GET /comments': [MEMBERS, ({ made }) => ({ postId: made.posts.id })],
  'POST /comments': [ADULT_MEMBERS, ({ made }) => ({ postId: made.posts.id, body: 'Hello' })],
  'DELETE /comments/{id}': [OWNER],
  'GET /holidays': [SIGNED_IN],
  'GET /inbox': [SIGNED_IN],
  'POST /inbox/read': [SIGNED_IN, () => ({ upTo: 100 })],
  'POST /inbox/reminders': [SIGNED_IN, () => ({ items: [] })],
  'GET /ledger/summary': [LEDGER_OWNER, asOwner],
  'GET /ledger/entries': [LEDGER_OWNER, asOwner],
  'GET /ledger/entries/{id}': [LEDGER_OWNER],
  'PUT /ledger/entries/{id}': [LEDGER_OWNER, ({ terms }) => terms],
  'DELETE /ledger/entries/{id}': [LEDGER_OWNER],
  'GET /ledger/recurring': [LEDGER_OWNER, asOwner],
  'PUT /ledger/recurring/{id}': [LEDGER_OWNER, ({ terms }) => terms],
  'DELETE /ledger/recurring/{id}': [LEDGER_OWNER],
  'GET /ledger/categories': [LEDGER_OWNER, asOwner],
  'PUT /ledger/categories/{id}': [LEDGER_OWNER, () => ({ name: 'Pets', kind: 'expense' })],
  'DELETE /ledger/categories/{id}': [LEDGER_OWNER],
};

test('every route has a row', async () => {
  const { paths } = await server.visitor.ok('GET', '/openapi.json');
  const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.keys(TABLE).sort());
});

test.each(Object.keys(TABLE))('%s', async (route) => {
  const [expected, inputOf] = TABLE[route];
  const scene = await household();
  const [method, template] = route.split(' ');
  const input = inputOf?.(scene);
  let path = template
    .replace(/{id}(?=\/(occurrences|split))/, scene.made.series.id)
    .replace('{date}', NEXT_DATE)
    .replace(/([\w-]+)\/{id}/, (_, kind) => `${kind}/${scene.made[kind].id}`)
    .replace('{provider}', 'kakao');
  if (path.includes('{userId}')) {
    const bystander = await server.visitor.signIn('Uncle');
    await scene.people.owner.bringIn(bystander, scene.spaceId, 'viewer');
    path = path.replace('{userId}', bystander.id);
  }
  if (method === 'GET' && input) path += `?${new URLSearchParams(input as Record<string, string>)}`;

  // The owner goes last, since what they do may remove the record.
  const statuses: number[] = [];
  for (const [who, person] of Object.entries(scene.people).reverse()) {
    const { status, body } = await person.send(method, path, method === 'GET' ? undefined : inputOf?.(scene));
    statuses.unshift(status < 300 ? 200 : status);
    if (status >= 400 || ['removed', 'stranger', 'signedOut'].includes(who)) {
      expect(JSON.stringify(body ?? null)).not.toContain(SECRET);
    }
  }
  expect(statuses.join(' ')).toBe(expected);
});
