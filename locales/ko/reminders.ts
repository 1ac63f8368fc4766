import type en from '../en/reminders';

export default {
  channel: { reminders: '일정 알림', updates: '초대와 활동' },
  notice: { hiddenTitle: '일정 알림', hidden: '다가오는 일정이 있어요: {{when}}' },
  alert: { hiddenTitle: '알림함에 새 소식이 있어요', hidden: '{{time}}에 도착했어요. 앱 잠금을 풀고 확인해 주세요.' },
  signedOut: {
    title: '일정 알림이 멈췄어요',
    body: '이 기기에서 로그아웃됐어요. 알림을 다시 받으려면 앱을 열고 로그인해 주세요.',
  },
  runningOut: {
    title: '알림을 계속 받으려면 앱을 열어 주세요',
    body: '이 휴대폰에 맞춰 둔 알림이 곧 끝나요. 앱을 열면 다음 알림을 맞춰 둘게요.',
  },
  note: {
    today: '오늘 {{time}}에 울려요',
    tomorrow: '내일 {{time}}에 울려요',
    onDay: '{{day}} {{time}}에 울려요',
    forNamed: '{{names}}에게 {{rings}}',
    forEveryone: '모두에게 {{rings}}',
    forOthers: '다른 멤버에게는 {{rings}}',
    muted: '이 공간의 알림을 꺼 두어서 나에게는 울리지 않아요.',
    own: '나에게는 내가 고른 알림이 적용돼요: {{reminder}}',
    whilePageOpen: '이 페이지가 열려 있으면 {{rings}}',
    passed: '알림 시간이 이미 지나서 울리지 않아요.',
  },
  silent: {
    off: '일정 알림을 꺼 두어서 울리지 않아요.',
    unasked: '알림을 허용해야 일정 알림이 울려요.',
    denied: '이 앱의 알림이 꺼져 있어서 일정 알림이 울리지 않아요.',
    channelMuted: '휴대폰 설정에서 ‘일정 알림’이 무음이거나 꺼져 있어서 울리지 않아요.',
    blocked: '브라우저가 알림을 차단해서 울리지 않아요. 사이트 설정에서 알림을 허용해 주세요.',
    unsupported: '이 브라우저는 알림을 지원하지 않아서 여기서는 울리지 않아요.',
    failed: '이 기기에 일정 알림을 설정하지 못했어요.',
  },
  own: {
    label: '내 알림',
    inherit: '일정 설정대로',
    hint: '나에게만 보여요.',
    seriesHint: '나에게만 보이고, 반복되는 모든 일정에 적용돼요.',
  },
  mute: {
    title: '공간별 알림 끄기',
    label: '일정 알림 끄기',
    named: '{{space}} 알림 끄기',
    hint: '알림을 끈 공간의 일정은 나에게 울리지 않아요. ‘내 알림’을 고른 일정은 그대로 울려요.',
  },
  allow: '허용하기',
} satisfies typeof en;
