import type en from '../en/ledger';

export default {} satisfies typeof en;
