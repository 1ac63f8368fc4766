import type en from '../en/phoneCalendar';

export default {} satisfies typeof en;
