// The ledger on a phone: its queue, its cache, and what it asks of the server.
import { randomUUID } from 'node:crypto';
import { localDayOf, monthOfDay } from '@core/days';
import { addressesOfRoutes } from '../route-tree';
import {
  app,
  clock,
  control,
  eventually,
  fill,
  makePerson,
  makeSpace,
  network,
  screen,
  see,
  seeNo,
  settle,
  tap,
  type Person,
} from './harness';

const ANY = / \/ledger\//;
const SAVING = /^PUT \/ledger\/entries/;

const thisMonth = () => `/ledger/entries?month=${monthOfDay(localDayOf(Date.now()))}`;
const amountsOf = async (person: Person) =>
  (await person.call('GET', thisMonth())).items.map(({ amount }: any) => amount).sort();
const seeSpend = (sum: string) => eventually(() => screen.getByLabelText(`Spend, ${sum}`));

async function categoryOf(person: Person, name: string) {
  return (await person.call('GET', '/ledger/categories')).items.find((found: any) => found.name === name).id;
}

async function makeEntry(person: Person, fields = {}) {
  const entry = {
    type: 'expense',
    amount: 1000,
    categoryId: await categoryOf(person, 'Food'),
    date: localDayOf(Date.now()),
  };
  return person.call('PUT', `/ledger/entries/${randomUUID()}`, { ...entry, ...fields });
}

async function add(memo: string, amount: string, category = 'Food') {
  await tap('Add entry');
  await fill('Amount', amount);
  await tap(category);
  await fill('Memo', memo);
  await tap('Save');
}

async function changeAmount(memo: string, amount: string) {
  await tap(new RegExp(`^${memo},`));
  await fill('Amount', amount);
  await tap('Save');
}

async function reconnect() {
  network.goOnline();
  await clock.advance(20_000);
}

test('offline, with the tab never opened: entries count at once, can be changed, survive a restart and are sent once', async () => {
  const mina = await makePerson();
  await makeEntry(mina, { memo: 'Gas', status: 'planned' });
  await makeEntry(mina);
  await app.launch({ as: mina });
  network.goOffline();
  await app.launch();
  await tap('Ledger');
  await add('Lunch', '12,000원');
  await add('Mistake', '500');
  await seeSpend('₩13,500');
  expect(await control('Confirm Gas')).toBeDisabled();
  await changeAmount('Lunch', '15000');
  await tap(/^Mistake,/);
  await tap('Delete entry');
  await tap('Delete');

  await app.launch({ link: '/ledger' });
  await seeSpend('₩16,000');
  await see('Not sent yet');
  await tap('Previous month');
  await see(/Can’t reach the server/);
  await add('Forgotten', '7');
  await seeSpend('₩7');
  await see(/count only what you added here/);

  await reconnect();
  await seeNo(/count only what you added here|Not sent yet/);
  await seeSpend('₩7');
  await tap('Next month');
  await seeSpend('₩16,000');
  expect(await amountsOf(mina)).toEqual([1000, 1000, 15000]);
});

test('an entry counts exactly once while answers are lost or late, and an older fetch does not take it away', async () => {
  const mina = await makePerson();
  await app.launch({ as: mina, link: '/ledger' });
  network.loseAnswer(SAVING);
  await add('Lunch', '100');
  await seeSpend('₩100');
  await reconnect();
  await seeNo('Not sent yet');
  await seeSpend('₩100');

  const answerSave = network.holdAnswer(SAVING);
  await add('Tea', '20');
  await seeSpend('₩120');
  await changeAmount('Tea', '30');
  const answerFetch = network.holdAnswer(/^GET \/ledger\/entries/);
  answerSave();
  await settle();
  await seeSpend('₩130');

  await changeAmount('Lunch', '200');
  await seeSpend('₩230');
  const answerLaterFetch = network.holdAnswer(/^GET \/ledger\/entries/);
  answerFetch();
  await settle();
  await seeSpend('₩230');
  answerLaterFetch();
  await settle();
  await seeSpend('₩230');
  expect(await amountsOf(mina)).toEqual([200, 30]);
  expect((await mina.call('GET', '/inbox')).items).toEqual([]);
});

test('a refused entry is kept with its reason until it is corrected, and an edit that loses says so', async () => {
  const mina = await makePerson();
  await app.launch({ as: mina, link: '/ledger' });
  network.goOffline();
  await add('Cinema', '9000', 'Leisure');
  await mina.call('DELETE', `/ledger/categories/${await categoryOf(mina, 'Leisure')}`);
  await reconnect();
  await tap('Review');
  await see('Choose a category.');
  await tap('Other');
  await tap('Save');
  await seeNo('Something you added could not be saved.');
  expect(await amountsOf(mina)).toEqual([9000]);

  network.goOffline();
  await changeAmount('Cinema', '1');
  await see(/Can’t reach the server/);
  await clock.advance(1000);
  const [entry] = (await mina.call('GET', thisMonth())).items;
  await mina.call('PUT', `/ledger/entries/${entry.id}`, { ...entry, amount: 2, updatedAt: new Date().toISOString() });
  network.goOnline();
  await tap('Save');
  await see(/What you wrote is in your Inbox/);
  await seeSpend('₩2');
});

test('an unchanged ledger costs no request, and planning a month does not start a loop', async () => {
  const mina = await makePerson();
  const terms = {
    amount: 700_000,
    categoryId: await categoryOf(mina, 'Housing'),
    dayOfMonth: 31,
    startMonth: '2020-01',
  };
  await mina.call('PUT', `/ledger/recurring/${randomUUID()}`, terms);
  await makeEntry(mina);
  await app.launch({ as: mina });
  await see('−₩1,000');
  expect(network.count(ANY)).toBe(2);

  network.requests = [];
  await app.launch();
  await makeSpace(mina);
  await app.leave();
  await app.return();
  await tap('Ledger');
  await see('Upcoming ₩700,000, not in the totals');
  expect(network.count(ANY)).toBe(0);

  await tap('Previous month');
  await see('Upcoming ₩700,000, not in the totals');
  await clock.advance(60_000);
  // The month, and once more with this month and the categories, since it had an entry made.
  expect(network.count(ANY)).toBe(4);
});

test('a child sees no ledger, whichever of its addresses is opened, and never asks for one', async () => {
  const mina = await makePerson();
  const link = { spaceId: (await makeSpace(mina)).id, childName: 'Sol', birthYear: 2019, consentVersion: '1' };
  const { code } = await mina.call('POST', '/child-links', link);
  const { token } = await mina.call('POST', '/local/token', { provider: 'kakao', subject: randomUUID() });
  await app.launch({ as: await mina.call('POST', '/child-links/redeem', { provider: 'kakao', token, code }) });
  await see('Today');
  await seeNo(/ledger/i);
  const addresses = addressesOfRoutes([randomUUID()]).filter((address) => address.startsWith('/ledger'));
  expect(addresses).toHaveLength(9);
  for (const address of addresses) {
    await app.open(address);
    expect([address, app.path.startsWith('/ledger')]).toEqual([address, false]);
  }
  expect(network.count(ANY)).toBe(0);
});
