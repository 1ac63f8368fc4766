// Calendars in memory, behind the interface that the sync uses.
import type { PhoneCalendars, PhoneEvent } from '../../device/ports/calendars';

export function pretendCalendars(...ids: string[]) {
  let lastId = 0;
  const store = {
    events: new Map<string, PhoneEvent>(),
    writes: 0,
    add(event: Omit<PhoneEvent, 'id'>) {
      const id = `event-${++lastId}`;
      store.events.set(id, { ...event, id });
      return { ...event, id };
    },
    renumber() {
      const all = [...store.events.values()];
      store.events.clear();
      all.forEach(store.add);
    },
  };
  const write = <Result>(result: Result) => ((store.writes += 1), result);
  const device: PhoneCalendars = {
    permission: async () => 'granted',
    ask: async () => {},
    zoneIsCurrent: () => true,
    list: async () => ids.map((id) => ({ id, name: id, source: '', writable: true, visible: true })),
    events: async (id, from, to) =>
      [...store.events.values()].filter(
        ({ calendarId, start, end }) => calendarId === id && Date.parse(end) >= from && Date.parse(start) <= to,
      ),
    find: async (id) => store.events.get(id) ?? null,
    create: async (calendarId, content) => write(store.add({ ...content, calendarId, repeats: false })),
    update: async ({ id }, change) => write(store.events.set(id, { ...store.events.get(id)!, ...change }).get(id)!),
    remove: async ({ id }) => void write(store.events.delete(id)),
  };
  return Object.assign(store, { device });
}
