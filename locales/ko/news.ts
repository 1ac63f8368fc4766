import type en from '../en/news';

export default {} satisfies typeof en;
