import type en from '../en/search';

export default {
  title: '검색',
} satisfies typeof en;
