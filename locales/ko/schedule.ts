import type en from '../en/schedule';

export default {} satisfies typeof en;
