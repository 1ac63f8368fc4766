// Every route in the OpenAPI document is given bad input. New routes join by themselves.
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { LIMITS } from '@core/limits';
import { API_ERRORS } from '@core/api-error';
import { refused, type Answer, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';

const server = serverForTests(() => ({ limits: { rate: { burst: 1e9, perSecond: 1e9 } } }));
const DEEP = '['.repeat(100_000) + ']'.repeat(100_000);
/** As JSON text. No field of any route takes these. */
const NEVER_VALID = ['[[1]]', DEEP];
/** Some field may take these, but none may fail on them. */
const ODD = [
  'null',
  'true',
  '-1',
  '0.5',
  '1e999',
  '9007199254740993',
  '{}',
  '""',
  '"a\\u0000b"',
  '"\\ud800"',
  `"${'가'.repeat(40_000)}"`,
];
const ODD_IN_URL = ['%00', '%ED%A0%80', '%', '-1', '1e999', '99999999999', 'x'.repeat(3000), 'a&b', '%F0%9F%91%8D'];

let spaceId: string;
let mum: Client;
let routes: { method: string; path: string; operation: any }[];

beforeAll(async () => {
  ({ mum, spaceId } = await server.family());
  const { paths } = await server.visitor.ok('GET', '/openapi.json');
  routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ method: method.toUpperCase(), path, operation })),
  );
});

/** A value that is likely to pass, so that a request is spoiled in one place at a time. */
function example(schema: any, name = ''): any {
  const [variant] = schema.oneOf ?? schema.anyOf ?? [];
  if (variant) return example(variant, name);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.properties) {
    return Object.fromEntries(Object.entries(schema.properties).map(([key, inner]) => [key, example(inner, key)]));
  }
  if (schema.type === 'array') return [example(schema.items)];
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return /year/i.test(name) ? 1990 : 1;
  if (name === 'spaceId') return spaceId;
  if (/id$/i.test(name)) return randomUUID();
  if (/At$/.test(name)) return server.instant();
  if (/month$/i.test(name)) return '2027-03';
  return /^(start|end|date|today)$/.test(name) ? '2027-03-02' : 'text';
}

/** The value as JSON, once for each of its parts, with that part replaced. */
function spoiled(value: any, bad: string): string[] {
  if (typeof value !== 'object' || value === null) return [bad];
  const inner = Object.keys(value).flatMap((key) => {
    const shell = JSON.stringify(Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: '@' }));
    return spoiled(value[key], bad).map((part) => shell.replace('"@"', () => part));
  });
  return [bad, ...inner];
}

const filled = (path: string) => path.replace(/\{\w+\}/g, () => randomUUID());
/** These come before the input is looked at, and so prove nothing about it. */
const UNREAD = ['rate_limited', 'signed_out'];
const isRefused = ({ status, body }: Answer) =>
  status >= 400 && status < 500 && body.code in API_ERRORS && !UNREAD.includes(body.code);
const withBodies = () => routes.filter(({ operation }) => operation.requestBody);
const bodyOf = (operation: any) => example(operation.requestBody.content['application/json'].schema);

test('wrong types, NUL, lone surrogates and deep nesting in any field never give a 500', async () => {
  expect(withBodies().length).toBeGreaterThanOrEqual(11);
  const faults = [];
  for (const { method, path, operation } of withBodies()) {
    for (const bad of [...NEVER_VALID, ...ODD]) {
      for (const body of spoiled(bodyOf(operation), bad)) {
        const answer = await mum.send(method, filled(path), body);
        const fine = isRefused(answer) || (ODD.includes(bad) && answer.status < 300);
        if (!fine) faults.push(`${method} ${path} ${body.slice(0, 200)}: ${answer.status}`);
      }
    }
  }
  expect(faults).toEqual([]);
});

test('bodies that are missing, broken, not UTF-8 or not JSON are refused', async () => {
  for (const { method, path, operation } of withBodies()) {
    for (const body of [undefined, '{"a":', Buffer.from([0x22, 0xff, 0x22])]) {
      expect([path, await mum.send(method, filled(path), body)]).toEqual([path, refused(400, 'invalid_input')]);
    }
    const asText = await mum.send(method, filled(path), bodyOf(operation), { 'content-type': 'text/plain' });
    expect([path, asText]).toEqual([path, refused(400, 'invalid_input')]);
  }
});

test('an oversize body is refused before it is read', async () => {
  for (const { method, path } of routes.filter((route) => route.method !== 'GET')) {
    const headers = {
      authorization: `Bearer ${mum.token}`,
      'content-type': 'application/json',
      'content-length': LIMITS.requestBytes + 1,
    };
    const status = await new Promise((resolve, reject) => {
      request({ host: '127.0.0.1', port: mum.port, method, path: filled(path), headers, agent: false }, (response) =>
        resolve(response.resume().statusCode),
      )
        .on('error', reject)
        .flushHeaders();
    });
    expect([path, status]).toEqual([path, 413]);
  }
});

test('odd text in any path or query parameter never gives a 500', async () => {
  const faults = [];
  for (const { method, path, operation } of routes) {
    for (const parameter of operation.parameters ?? []) {
      for (const bad of ODD_IN_URL) {
        const { name } = parameter;
        const url =
          parameter.in === 'path' ? path.replace(`{${name}}`, bad) : `${path}?${name}=${bad.replace('&', `&${name}=`)}`;
        const answer = await mum.send(method, filled(url), operation.requestBody && bodyOf(operation));
        if (!isRefused(answer)) faults.push(`${method} ${url.slice(0, 100)}: ${answer.status}`);
      }
    }
  }
  expect(faults).toEqual([]);
});

test('every route needs a session, apart from those that sign in or describe the server', async () => {
  for (const { method, path, operation } of routes) {
    const isPublic = /^\/(health|local\/\w+|auth\/(options|login)|child-links\/redeem)$/.test(path);
    const { status } = await server.visitor.send(method, filled(path));
    expect([path, status !== 401, operation.security.length === 0]).toEqual([path, isPublic, isPublic]);
  }
});
