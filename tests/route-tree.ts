// Every address that app/ answers, read from the files, so that a new screen is tested without being listed.
import { readdirSync } from 'node:fs';

/** A route with dynamic segments comes once for each of `ids`. */
export function addressesOfRoutes(ids: string[]): string[] {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .map((file) => file.split(/[\\/]/))
    .filter((segments) => /^(?!_layout).*\.tsx$/.test(segments.at(-1)!))
    .map((segments) => segments.map((segment) => segment.replace(/(\.\w+)?\.tsx$/, '')))
    .map((segments) => `/${segments.filter((segment) => !/^(\(.*\)|index)$/.test(segment)).join('/')}`)
    .map((route) => route.replace('+not-found', 'no-such-screen'));
  return [...new Set(routes.flatMap((route) => ids.map((id) => route.replace(/\[[^\]]+\]/g, id))))];
}
