import type en from '../en/holidays';

export default {
  show: '공휴일과 음력 표시',
  showDetail: '달력에서 일요일과 공휴일을 빨간색으로 보여 줘요.',
  noData: '{{year}}년 공휴일 정보가 없어요.',
  notLoaded: '공휴일 정보를 불러오지 못했어요.',
} satisfies typeof en;
