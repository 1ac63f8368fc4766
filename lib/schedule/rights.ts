// What to offer for a schedule. The server makes the real decision from the same table of roles.
import { may } from '@core/roles';
import type { Household, HouseholdSpace } from '@core/sync';
import type { LocalSchedule } from '../cache/schedules';

export interface ScheduleRights {
  tick: boolean;
  edit: boolean;
  /** Move it between Personal and a space. */
  move: boolean;
}

export function rightsOver(schedule: LocalSchedule, { user, spaces }: Household): ScheduleRights {
  const role = schedule.spaceId === null ? 'owner' : spaces.find(({ id }) => id === schedule.spaceId)?.role;
  const edit = may(role, 'editSchedules') && !schedule.readOnly;
  return { tick: may(role, 'tickSchedules'), edit, move: edit && schedule.ownerId === user.id };
}

export function writableSpaces({ spaces }: Household): HouseholdSpace[] {
  return spaces.filter(({ role }) => may(role, 'editSchedules'));
}
