import type en from '../en/space';

export default {} satisfies typeof en;
