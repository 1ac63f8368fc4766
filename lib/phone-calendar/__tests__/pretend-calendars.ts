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

type Calendars = ReturnType<typeof pretendCalendars>;

/** A calendar account on two phones, which have ids of their own. They learn each other's changes only when it is called. */
export function calendarAccount(first: Calendars, second: Calendars) {
  let pairs: { ids: [string, string]; agreed: PhoneEvent }[] = [];
  return function exchange() {
    pairs = pairs.filter(({ ids, agreed }) => {
      const [a, b] = [first.events.get(ids[0]), second.events.get(ids[1])];
      if (!a || !b) return void [first.events.delete(ids[0]), second.events.delete(ids[1])];
      for (const name of ['title', 'notes', 'start', 'end'] as const)
        a[name] = b[name] = agreed[name] = a[name] === agreed[name] ? b[name] : a[name];
      return true;
    });
    for (const [side, from, to] of [[0, first, second] as const, [1, second, first] as const]) {
      for (const event of [...from.events.values()].filter(({ id }) => !pairs.some(({ ids }) => ids[side] === id))) {
        const { id } = to.add(event);
        pairs.push({ ids: side ? [id, event.id] : [event.id, id], agreed: { ...event } });
      }
    }
  };
}
