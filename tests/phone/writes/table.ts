// Every write that the app makes, as its screens call it.
import { contentOf } from '@core/schedule';
import * as accountApi from '@/lib/api/account';
import * as childLinks from '@/lib/api/child-links';
import { markRead } from '@/lib/api/inbox';
import * as invites from '@/lib/api/invites';
import * as news from '@/lib/api/news';
import * as signInApi from '@/lib/api/sign-in';
import * as spaces from '@/lib/api/spaces';
import { deleteEntry, saveEntry } from '@/lib/ledger/entry-writes';
import { deleteRecurring, saveCategory, saveRecurring } from '@/lib/ledger/list-writes';
import * as schedules from '@/lib/schedule/writes';
import { makeSpace, makePerson, makeSchedule } from '../harness';
import { proofOf, type Household } from './household';
import { shiftDay } from '@core/days';
import * as occurrences from '@/lib/schedule/occurrence-writes';
import { setOwnReminder, setSpaceMuted } from '@/lib/schedule/reminder-writes';
import { dismissImport } from '@/lib/phone-calendar/read-only';
import { findOccurrence } from '@/lib/cache/occurrences';

export interface Row {
  /** The route whose answer is lost. */
  route: string;
  /** Further set-up, whose result `write` finds in the household. */
  prepare?(home: Household): Promise<object | void>;
  write(home: Household & Record<string, any>, value: any): Promise<unknown>;
  /** What is entered first and what it is corrected to, if the write takes anything that can be corrected. */
  values?: [unknown, unknown];
  /** The corrected value is a second record, and the first one stays. */
  adds?: true;
  /** It changes nothing that the household can read. */
  unseen?: true;
}

const TEXTS: Row['values'] = ['Voilin', 'Violin'];
const AMOUNTS: Row['values'] = [70_000, 7000];
const ON_OFF: Row['values'] = [true, false];

const edit = (id: string, content: any, original: any = null) => ({
  id,
  content,
  original,
  savedAt: new Date().toISOString(),
});
const member = ({ spaceId, jun }: Household) => ({ spaceId, userId: jun.user.id });
const withProof = (provider: string) => async () => ({ proof: await proofOf(provider) });

/** The third occurrence of a daily series of Jun's, as the app shows it. */
async function withOccurrence({ account, jun, spaceId, today }: Household) {
  const { id } = await makeSchedule(jun, {
    spaceId,
    title: 'Piano',
    repeat: { rule: 'FREQ=DAILY;COUNT=6', timeZone: 'Asia/Seoul' },
  });
  await account.sync();
  return { occurrence: await findOccurrence(account.cache, id, shiftDay(today, 2)) };
}

function seriesRows(scope: 'one' | 'following' | 'all', editRoute: string, deleteRoute: string): Record<string, Row> {
  return {
    [`edit a series: ${scope}`]: {
      route: editRoute,
      prepare: withOccurrence,
      values: TEXTS,
      write: ({ account, occurrence }, title) =>
        occurrences.saveOccurrence(
          account,
          edit(occurrence.id, { ...contentOf(occurrence), title }, occurrence),
          scope,
        ),
    },
    [`delete from a series: ${scope}`]: {
      route: deleteRoute,
      prepare: withOccurrence,
      write: ({ account, occurrence }) => occurrences.deleteOccurrence(account, occurrence, scope),
    },
  };
}

export const WRITES: Record<string, Row> = {
  ...seriesRows('one', 'PUT /schedules/{id}/occurrences/{date}', 'DELETE /schedules/{id}/occurrences/{date}'),
  ...seriesRows('following', 'POST /schedules/{id}/split', 'DELETE /schedules/{id}/occurrences/{date}/following'),
  ...seriesRows('all', 'PUT /schedules/{id}', 'DELETE /schedules/{id}'),
  'tick an occurrence': {
    route: 'PUT /schedules/{id}/occurrences/{date}/done',
    prepare: withOccurrence,
    values: ON_OFF,
    write: ({ account, occurrence }, done) => occurrences.tickOccurrence(account, occurrence, done),
  },
  'choose one’s own reminder': {
    route: 'PUT /schedules/{id}/reminder',
    values: [10, 30],
    write: ({ account, schedule }, minutes) => setOwnReminder(account, schedule.id, minutes),
  },
  'give up one’s own reminder': {
    route: 'DELETE /schedules/{id}/reminder',
    prepare: ({ account, schedule }) => setOwnReminder(account, schedule.id, 10),
    write: ({ account, schedule }) => setOwnReminder(account, schedule.id, 'inherit'),
  },
  'mute a space': {
    route: 'PUT /spaces/{id}/muted',
    values: ON_OFF,
    write: ({ account, spaceId }, muted) => setSpaceMuted(account, spaceId, muted),
  },
  'delete a read-only import': {
    route: 'POST /imports',
    async prepare({ mina, id, schedule }) {
      const event = { externalEventId: '1', externalCalendarId: '1', readOnly: true };
      await mina.call('POST', '/imports', {
        items: [{ action: 'save', id, ...event, schedule: { ...schedule, spaceId: null } }],
      });
    },
    write: ({ account, id }) => dismissImport(account, id),
  },
  'add a shared schedule': {
    route: 'PUT /schedules/{id}',
    values: TEXTS,
    write: ({ account, id, schedule }, title) =>
      schedules.saveSchedule(account, edit(id, { ...contentOf(schedule), title })),
  },
  'edit a schedule': {
    route: 'PUT /schedules/{id}',
    values: TEXTS,
    write: ({ account, schedule }, title) =>
      schedules.saveSchedule(account, edit(schedule.id, { ...contentOf(schedule), title }, schedule)),
  },
  'edit a schedule and take the edit back': {
    route: 'PUT /schedules/{id}',
    values: ['Bring a mat', ''],
    write: ({ account, schedule }, memo) =>
      schedules.saveSchedule(account, edit(schedule.id, { ...contentOf(schedule), memo }, schedule)),
  },
  'tick a schedule': {
    route: 'PUT /schedules/{id}/done',
    values: ON_OFF,
    write: ({ account, schedule }, done) => schedules.tickSchedule(account, schedule.id, done),
  },
  'delete a schedule': {
    route: 'DELETE /schedules/{id}',
    write: ({ account, schedule }) => schedules.deleteSchedule(account, schedule.id),
  },
  'create a space': {
    route: 'POST /spaces',
    values: TEXTS,
    write: ({ account, id }, name) => spaces.createSpace(account, { id, type: 'friends', name }),
  },
  'rename a space': {
    route: 'PATCH /spaces/{id}',
    values: TEXTS,
    write: ({ account, spaceId }, name) => spaces.renameSpace(account, spaceId, name),
  },
  'delete a space': {
    route: 'DELETE /spaces/{id}',
    write: ({ account, spaceId }) => spaces.deleteSpace(account, spaceId),
  },
  'change a role': {
    route: 'PATCH /spaces/{id}/members/{userId}',
    values: ['viewer', 'editor'],
    write: (home, role) => spaces.changeRole(home.account, member(home), role),
  },
  'make someone the owner': {
    route: 'PATCH /spaces/{id}/members/{userId}',
    write: (home) => spaces.changeRole(home.account, member(home), 'owner'),
  },
  'remove a member': {
    route: 'DELETE /spaces/{id}/members/{userId}',
    write: (home) => spaces.removeMember(home.account, member(home)),
  },
  'create an invite': {
    route: 'POST /invites',
    values: ['editor', 'viewer'],
    adds: true,
    write: ({ account, spaceId }, role) => invites.createInvite(account, { spaceId, role }),
  },
  'revoke an invite': {
    route: 'POST /invites/{id}/revoke',
    write: ({ account, invite }) => invites.revokeInvite(account, invite.id),
  },
  'join a space': {
    route: 'POST /invites/redeem',
    write: ({ account, junsInvite }) => invites.joinSpace(account, junsInvite.code),
  },
  'register a child': {
    route: 'POST /child-links',
    values: TEXTS,
    write: ({ account, id, child }, childName) => childLinks.registerChild(account, { ...child, id, childName }),
  },
  'correct a child’s name': {
    route: 'PATCH /child-links/{id}',
    values: TEXTS,
    write: ({ account, childLink }, childName) =>
      childLinks.correctChild(account, childLink.id, { childName, birthYear: 2019 }),
  },
  'revoke a child link': {
    route: 'POST /child-links/{id}/revoke',
    write: ({ account, childLink }) => childLinks.revokeChildLink(account, childLink.id),
  },
  'sign in with a link code': {
    route: 'POST /child-links/redeem',
    prepare: withProof('kakao'),
    write: ({ proof, childLink }) => signInApi.signInWithLinkCode(proof, childLink.code),
  },
  'accept a further guardian': {
    route: 'POST /child-links/accept',
    async prepare({ runtime, childLink, child, jun }) {
      await runtime.session.begin(await signInApi.signInWithLinkCode(await proofOf('kakao'), childLink.code));
      const { code } = await jun.call('POST', '/child-links', {
        ...child,
        spaceId: (await makeSpace(jun, [], 'Cousins')).id,
      });
      return { code, account: await runtime.accounts.current() };
    },
    write: ({ account, code }) => childLinks.acceptLinkCode(account, code),
  },
  'add a post': {
    route: 'POST /posts',
    values: TEXTS,
    write: ({ account, id, spaceId }, body) => news.addPost(account, { id, spaceId, body }),
  },
  'edit a post': {
    route: 'PATCH /posts/{id}',
    values: TEXTS,
    write: ({ account, post }, body) => news.editPost(account, post.id, body),
  },
  'delete a post': { route: 'DELETE /posts/{id}', write: ({ account, post }) => news.deletePost(account, post.id) },
  'add a comment': {
    route: 'POST /comments',
    values: TEXTS,
    adds: true,
    write: ({ account, post }, body) => news.addComment(account, post.id, body),
  },
  'delete a comment': {
    route: 'DELETE /comments/{id}',
    write: ({ account, comment }) => news.deleteComment(account, comment.id),
  },
  'mark the Inbox read': { route: 'POST /inbox/read', write: ({ account }) => markRead(account, { upTo: 100 }) },
  'edit an entry': {
    route: 'PUT /ledger/entries/{id}',
    values: AMOUNTS,
    write: ({ account, entry, entryContent }, amount) =>
      saveEntry(account, edit(entry.id, { ...entryContent, amount }, entry)),
  },
  'delete an entry': {
    route: 'DELETE /ledger/entries/{id}',
    write: ({ account, entry }) => deleteEntry(account, entry.id),
  },
  'add a category': {
    route: 'PUT /ledger/categories/{id}',
    values: TEXTS,
    write: ({ account, id }, name) => saveCategory(account, id, { name, kind: 'expense', archived: false }),
  },
  'add a recurring item': {
    route: 'PUT /ledger/recurring/{id}',
    values: AMOUNTS,
    write: ({ account, id, terms }, amount) => saveRecurring(account, id, { ...terms, amount }),
  },
  'delete a recurring item': {
    route: 'DELETE /ledger/recurring/{id}',
    write: ({ account, recurring }) => deleteRecurring(account, recurring.id),
  },
  'change the display name': {
    route: 'PATCH /me',
    values: TEXTS,
    write: ({ account }, displayName) => accountApi.updateAccount(account, { displayName }),
  },
  'link a social account': {
    route: 'POST /auth/link',
    prepare: withProof('google'),
    write: ({ account, proof }) => accountApi.linkIdentity(account, proof),
  },
  'unlink a social account': {
    route: 'DELETE /auth/link/{provider}',
    prepare: async ({ account }) => accountApi.linkIdentity(account, await proofOf('google')),
    write: ({ account }) => accountApi.unlinkIdentity(account, 'google'),
  },
  'confirm who one is': {
    route: 'POST /auth/confirm',
    unseen: true,
    prepare: async ({ mina }) => ({ proof: await proofOf('kakao', mina.subject) }),
    write: ({ account, proof }) => accountApi.confirmIdentity(account, proof),
  },
  'sign out another device': {
    route: 'DELETE /auth/sessions/{id}',
    async prepare({ mina }) {
      const { items } = await (await makePerson('Mina', mina.subject)).call('GET', '/auth/sessions');
      return { session: items.find(({ current }: any) => current) };
    },
    write: ({ account, session }) => accountApi.endSession(account, session.id),
  },
  'sign out all other devices': {
    route: 'DELETE /auth/sessions',
    write: ({ account }) => accountApi.endOtherSessions(account),
  },
  'sign up': {
    route: 'POST /auth/login',
    unseen: true,
    prepare: withProof('kakao'),
    write: ({ proof }) => signInApi.signIn(proof, { displayName: 'Sora', birthYear: 1990 }),
  },
  'delete the account': {
    route: 'DELETE /account',
    prepare: ({ account, spaceId }) => spaces.deleteSpace(account, spaceId),
    write: ({ runtime, account }) => runtime.accounts.delete(account),
  },
};

/** Each is queued, and a sync sends it. */
const QUEUED: Record<string, Row> = {
  'add a personal schedule': {
    route: 'PUT /schedules/{id}',
    values: TEXTS,
    write: ({ account, id, schedule }, title) =>
      schedules.saveSchedule(account, edit(id, { ...contentOf(schedule), spaceId: null, title })),
  },
  'add an entry': {
    route: 'PUT /ledger/entries/{id}',
    values: AMOUNTS,
    write: ({ account, id, entryContent }, amount) => saveEntry(account, edit(id, { ...entryContent, amount })),
  },
};

for (const [name, row] of Object.entries(QUEUED)) {
  WRITES[name] = {
    ...row,
    async write(home, value) {
      let failure: unknown;
      const stop = home.account.state.subscribe(
        (state, before) => state.failure !== before.failure && (failure ??= state.failure),
      );
      await row.write(home, value);
      await home.account.sync().finally(stop);
      if (failure) throw failure;
    },
  };
}

/** Routes that change something, but not because a person saved. */
export const WITHOUT_A_ROW = {
  'POST /local/token': 'stores nothing',
  'POST /imports/deleted': 'only reads',
  'POST /local/sample': 'makes a throwaway household each time',
  'DELETE /ledger/categories/{id}': 'the app archives a category and never deletes one',
  'POST /auth/logout': 'repeated by the app until it is answered (C29)',
  'POST /inbox/reminders': 'repeated by each sync (reminders.test.ts)',
};
