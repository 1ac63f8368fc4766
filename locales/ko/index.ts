import account from './account';
import auth from './auth';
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

export default {
  account,
  auth,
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
};
