import type en from '../en/phoneCalendar';

export default {
  title: '캘린더 동기화',
  untitled: '(제목 없음)',
  browser: {
    title: '휴대폰에서 쓸 수 있어요',
    message: '브라우저에는 휴대폰 캘린더가 없어요. 일정을 가져오거나 내보내려면 휴대폰에서 앱을 열어 주세요.',
  },
  unasked: {
    title: '캘린더를 한곳에 모아요',
    message: '직접 고른 캘린더에서 일정을 가져오고, 내 일정을 그중 한 곳으로 내보내요.',
    allow: '캘린더 접근 허용',
  },
  denied: {
    title: '캘린더 접근이 꺼져 있어요',
    message: '일정을 가져오거나 내보내지 않아요. 설정에서 캘린더 전체 접근을 허용해 주세요.',
  },
  endPaused: '캘린더 동기화 끄기',
  none: '이 휴대폰에는 아직 캘린더가 없어요. 캘린더 앱에서 먼저 추가해 주세요.',
  imports: {
    label: '가져올 캘린더',
    hint: '30일 전부터 1년 뒤까지의 일정을 개인 일정으로 가져와요. 한쪽에서 고치거나 지우면 다른 쪽에도 반영돼요.',
    stopTitle: '‘{{name}}’ 가져오기를 끌까요?',
    stopMessage: '가져온 일정이 이 앱에서 사라져요. 휴대폰 캘린더는 그대로예요.',
    stop: '가져오기 끄기',
  },
  exports: {
    label: '내보낼 캘린더',
    off: '내보내지 않음',
    hint: '개인 일정과 공간 일정을 알림 없이 기록해요. 그 캘린더를 함께 쓰는 사람도 볼 수 있어요.',
    changeTitle: '‘{{name}}’에서 일정을 뺄까요?',
    changeMessage: '이 휴대폰이 그곳에 내보낸 일정을 지워요. 앱의 일정은 그대로예요.',
    change: '일정 빼기',
  },
  eventGoesToo: '휴대폰 캘린더에 있는 일정도 함께 지워져요.',
  dismiss: {
    label: '이 앱에서 지우기',
    title: '이 앱에서 지울까요?',
    message: '‘{{title}}’ 일정이 이 앱에서 사라져요. 휴대폰 캘린더는 그대로예요.',
  },
  calendar: { gone: '이 휴대폰에 더 이상 없는 캘린더', unreadable: '숨겨져 있거나 읽을 수 없어 동기화하지 않아요' },
  status: {
    last: '마지막 동기화',
    never: '아직 없어요',
    now: '지금 동기화',
    failed: '마지막 동기화를 끝내지 못했어요.',
    skipped: '동기화하지 못한 일정이 {{total}}개 있어요.',
  },
  banner: {
    paused: '캘린더 동기화가 멈췄어요',
    pausedWhy: '캘린더 접근이 꺼졌어요.',
    waiting: '캘린더 동기화 중에 지워도 될지 확인할 일정이 있어요.',
    review: '확인하기',
  },
  doubts: {
    shared: {
      title: '모두에게서 삭제할까요?',
      message: '아래 공간 일정이 휴대폰 캘린더에서 사라졌어요.',
      delete: '모두에게서 삭제',
    },
    personal: {
      title: '앱에서도 삭제할까요?',
      message: '아래 일정이 휴대폰 캘린더에서 사라졌어요.',
      delete: '앱에서도 삭제',
    },
    leftover: {
      title: '휴대폰에서도 지울까요?',
      message: '아래 일정이 이제 앱에 없어요.',
      delete: '휴대폰에서 지우기',
    },
    more: '외 {{total}}개',
    keep: '남겨 두기',
  },
} satisfies typeof en;
