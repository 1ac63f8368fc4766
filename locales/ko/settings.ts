import type en from '../en/settings';

export default {
  title: '설정',
  signedInWith: '{{providers}} 계정으로 로그인했어요',
  changeName: '이름 변경',
  thisDevice: '이 기기',
  lock: '앱 잠금',
  calendar: '캘린더 동기화',
  alerts: {
    title: '알림',
    hint: '끄면 내 모든 기기에서 울리지 않아요. 알림함에는 그대로 남아요.',
    notAllowed: '이 기기에서 앱 알림이 허용되어 있지 않아, 아래 알림이 표시되지 않아요.',
    notInBrowser: '이 브라우저에서는 아래 알림이 표시되지 않아요. 사이트 설정을 확인해 주세요.',
    reminders: { label: '일정 알림', detail: '일정이 시작되기 전' },
    invites: { label: '초대', detail: '내가 공간에 참여하거나 초대한 사람이 들어올 때' },
    activity: { label: '활동', detail: '공간의 일정, 소식, 변경 내용' },
  },
  theme: '화면 모드',
  themeNote: '라이트·다크 모드는 시스템 설정을 따라요.',
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '일정은 계정에 그대로 남아요. 이 기기에서는 지워지고 알림도 울리지 않아요.',
    unsent_one: '아직 보내지 못한 항목 {{count}}개가 사라져요. 남기려면 인터넷에 연결한 뒤 로그아웃해 주세요.',
    unsent_other: '아직 보내지 못한 항목 {{count}}개가 사라져요. 남기려면 인터넷에 연결한 뒤 로그아웃해 주세요.',
  },
} satisfies typeof en;
