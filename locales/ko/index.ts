import account from './account';
import auth from './auth';
import calendar from './calendar';
import child from './child';
import common from './common';
import errors from './errors';
import inbox from './inbox';
import ledger from './ledger';
import lock from './lock';
import news from './news';
import phoneCalendar from './phoneCalendar';
import reminders from './reminders';
import schedule from './schedule';
import settings from './settings';
import space from './space';
import sync from './sync';

export default {
  account,
  auth,
  calendar,
  child,
  common,
  errors,
  inbox,
  ledger,
  lock,
  news,
  phoneCalendar,
  reminders,
  schedule,
  settings,
  space,
  sync,
};
