// A space's child links, and making, ending and accepting one. Each write checks its input as the server will.
import { childLinkInput, type ChildLink, type ChildLinkInput } from '@core/child';
import { codeInput } from '@core/space';
import { useRemote, type Remote } from './useRemote';
import { useSend } from './useSend';

export interface ChildLinkWrites {
  register(input: ChildLinkInput): Promise<ChildLink>;
  revoke(id: string): Promise<void>;
  /** For a child who is signed in. */
  accept(code: string): Promise<void>;
}

export function useChildLinks(spaceId: string): Remote<{ items: ChildLink[] }> {
  return useRemote('household', `/child-links?spaceId=${spaceId}`, spaceId);
}

export function useChildLinkWrites(): ChildLinkWrites {
  const send = useSend();
  return {
    register: async (input) => send('POST', '/child-links', childLinkInput.parse(input)),
    revoke: (id) => send('POST', `/child-links/${id}/revoke`),
    accept: async (code) => send('POST', '/child-links/accept', codeInput.parse({ code })),
  };
}
