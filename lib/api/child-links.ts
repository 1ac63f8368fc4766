// Child links, and making, correcting, ending and accepting one.
import { childDetailsInput, childLinkInput, type ChildDetails, type ChildLink, type ChildLinkInput } from '@core/child';
import { codeInput } from '@core/space';
import { submit } from './submit';
import type { Api, Query } from './types';

export function childLinksOf(spaceId: string): Query<{ items: ChildLink[] }> {
  return { topic: 'household', path: `/child-links?spaceId=${spaceId}`, spaceId };
}

/** The person's own linked children, in any space or none. */
export const OWN_CHILD_LINKS: Query<{ items: ChildLink[] }> = { topic: 'household', path: '/child-links' };

/** Sent again with the same `id`, it corrects the link that was made. */
export async function registerChild(api: Api, input: ChildLinkInput): Promise<ChildLink> {
  return submit(api, 'POST', '/child-links', childLinkInput.parse(input));
}

export async function correctChild(api: Api, id: string, details: ChildDetails): Promise<ChildLink> {
  return submit(api, 'PATCH', `/child-links/${id}`, childDetailsInput.parse(details));
}

export function revokeChildLink(api: Api, id: string): Promise<void> {
  return submit(api, 'POST', `/child-links/${id}/revoke`);
}

/** For a child who is signed in. */
export async function acceptLinkCode(api: Api, code: string): Promise<void> {
  await submit(api, 'POST', '/child-links/accept', codeInput.parse({ code }));
}
