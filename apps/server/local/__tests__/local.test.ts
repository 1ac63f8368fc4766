// Local mode: its host names and its sample household.
import { once } from 'node:events';
import { get } from 'node:http';
import { Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const { visitor } = serverForTests();

test.each([
  ['localhost:8787', 200],
  ['[::1]:8787', 200],
  ['calendar.example', 403],
  ['localhost.example:8787', 403],
])('a request for the host %s gets %i', async (host, status) => {
  const [response] = await once(
    get({ host: '127.0.0.1', port: visitor.port, path: '/health', headers: { host } }),
    'response',
  );
  expect(response.resume().statusCode).toBe(status);
});

test("each sample is a fresh household, in the asker's language and zone", async () => {
  async function sample(language: string, utcOffsetMinutes: number) {
    const { sessionToken } = await visitor.ok('POST', '/local/sample', {
      language,
      today: '2027-03-02',
      utcOffsetMinutes,
    });
    const mum = new Client(visitor.port, sessionToken);
    return { ...(await mum.ok('GET', '/me')), ...(await mum.sync()) };
  }
  const [seoul, newYork] = [await sample('ko', 540), await sample('en', -300)];
  expect(seoul.spaces.map((space: any) => [space.name, space.colour, space.members.length])).toEqual([
    ['우리 가족', 0, 3],
    ['우리 둘', 1, 2],
    ['친구들', 2, 2],
  ]);
  expect(seoul.items).toContainEqual(expect.objectContaining({ title: '치과', start: '2027-03-02T06:00:00.000Z' }));
  expect(newYork.items).toContainEqual(
    expect.objectContaining({ title: 'Dentist', start: '2027-03-02T20:00:00.000Z' }),
  );
  expect(newYork.items).toHaveLength(seoul.items.length);
  expect(newYork.unread).toBe(true);
});
