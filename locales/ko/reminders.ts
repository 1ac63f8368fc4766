import type en from '../en/reminders';

export default {} satisfies typeof en;
