import account from './account';
import auth from './auth';
import calendar from './calendar';
import child from './child';
import common from './common';
import errors from './errors';
import holidays from './holidays';
import inbox from './inbox';
import ledger from './ledger';
import lock from './lock';
import news from './news';
import phoneCalendar from './phoneCalendar';
import reminders from './reminders';
import schedule from './schedule';
import search from './search';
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
  holidays,
  inbox,
  ledger,
  lock,
  news,
  phoneCalendar,
  reminders,
  schedule,
  search,
  settings,
  space,
  sync,
};
