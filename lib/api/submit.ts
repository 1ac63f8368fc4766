// Writes whose effect reaches the screens through a fetch of changes.
import { freshId } from '../device/ids';
import type { Method } from './client';
import type { Api } from './types';

async function sendAndRefresh<Answer>(api: Api, method: Method, path: string, body?: object): Promise<Answer> {
  const answer = await api.request<Answer>(method, path, body);
  await api.refresh();
  return answer;
}

/** For a request that the server can carry out twice with one result. */
export function submit<Answer = void>(api: Api, method: Method, path: string, body?: object): Promise<Answer> {
  return api.write({ key: `${method} ${path}`, input: body, send: () => sendAndRefresh(api, method, path, body) });
}

/** Adds a record to `parentId`. After a lost answer, the same content is the same record and other content a new one. */
export function submitNew<Answer>(api: Api, path: string, parentId: string, body: object): Promise<Answer> {
  return api.write({
    key: `POST ${path} ${parentId}`,
    input: body,
    token: freshId(),
    send: (id) => sendAndRefresh(api, 'POST', path, { ...body, id }),
  });
}
