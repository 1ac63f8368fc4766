import type en from '../en/search';

export default {
  title: '검색',
  field: '제목이나 메모',
  idle: '제목이나 메모의 일부만 입력해도 지난 일정까지 찾아 드려요.',
  nothing: '찾는 일정이 없어요. 검색어를 더 짧게 입력해 보세요.',
  partial: '아직 일정을 다 불러오지 못했어요.',
  coming: { title: '다가오는 일정', more: '다가오는 일정 더 보기' },
  past: { title: '지난 일정', more: '지난 일정 더 보기' },
  more: '더 보기',
  done: '완료',
} satisfies typeof en;
