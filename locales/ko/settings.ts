import type en from '../en/settings';

export default {
  title: '설정',
  signedInWith: '{{providers}} 계정으로 로그인했어요',
  thisDevice: '이 기기',
  lock: '앱 잠금',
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
