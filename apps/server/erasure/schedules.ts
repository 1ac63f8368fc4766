// What goes from the schedules when a space or a person does.
import { ROWS_PER_STEP, type Step } from '../database/steps';
import { clearing, deleting } from './batches';

/** A schedule that was moved here leaves a blank row, since its former feed may still owe a device word of that. */
export function feedErasure(feedId: string): Step[] {
  const eraseSchedules: Step = async ({ db }) => {
    const rows = await db
      .selectFrom('schedules')
      .select('id')
      .where('feedId', '=', feedId)
      .limit(ROWS_PER_STEP)
      .execute();
    const ids = rows.map(({ id }) => id);
    if (ids.length === 0) return 0;
    await db
      .deleteFrom('schedules')
      .where('id', 'in', ids)
      .where((eb) =>
        eb.not(eb.exists(eb.selectFrom('schedule_exits').select('rev').whereRef('scheduleId', '=', 'schedules.id'))),
      )
      .execute();
    await db
      .updateTable('schedules')
      .set({ title: '', memo: '', start: '', end: '', externalEventId: null, externalCalendarId: null })
      .set({ deleted: 1, rev: null, feedId: '' })
      .where('id', 'in', ids)
      .execute();
    return ids.length;
  };
  return [deleting('schedule_exits', 'feedId', feedId, ['scheduleId', 'feedId']), eraseSchedules];
}

export function authorErasure(userId: string): Step[] {
  return (['ownerId', 'updatedBy', 'doneBy'] as const).map((column) => clearing('schedules', column, userId));
}
