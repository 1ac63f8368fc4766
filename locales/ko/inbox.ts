import type en from '../en/inbox';

export default {} satisfies typeof en;
