// Registering and linking a child through the routes.
import { randomUUID } from 'node:crypto';
import { Client } from '../../__tests__/client';

export async function proofOf(client: Client, subject: string = randomUUID(), provider = 'kakao') {
  return { provider, token: (await client.ok('POST', '/local/token', { provider, subject })).token };
}

export function consentFor(spaceId: string, fields = {}) {
  return { spaceId, childName: 'Hana', birthYear: 2018, consentVersion: '1', ...fields };
}

export function register(guardian: Client, spaceId: string, fields = {}) {
  return guardian.ok('POST', '/child-links', consentFor(spaceId, fields));
}

export async function enter(client: Client, code: string, subject?: string) {
  return client.send('POST', '/child-links/redeem', { ...(await proofOf(client, subject)), code });
}

export async function linkChild(guardian: Client, spaceId: string, fields = {}) {
  const [link, subject] = [await register(guardian, spaceId, fields), randomUUID()];
  const { body } = await enter(guardian, link.code, subject);
  const child = Object.assign(new Client(guardian.port, body.sessionToken, guardian.now), { id: body.user.id });
  return { link, child, subject };
}

export const unlink = (who: Client, link: { id: string }) => who.send('POST', `/child-links/${link.id}/revoke`);
export const accept = (child: Client, code: string) => child.send('POST', '/child-links/accept', { code });
export const linksIn = async (who: Client, spaceId: string) =>
  (await who.ok('GET', `/child-links?spaceId=${spaceId}`)).items;
