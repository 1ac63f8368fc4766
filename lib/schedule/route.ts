// The address of an occurrence's screens.
export function occurrenceRoute({ id, date }: { id: string; date?: string | null }, screen?: 'edit'): string {
  return `/schedule/${id}${screen ? `/${screen}` : ''}${date ? `?date=${date}` : ''}`;
}
