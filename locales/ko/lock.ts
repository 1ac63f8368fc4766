import type en from '../en/lock';

export default {} satisfies typeof en;
