import type en from '../en/child';

export default {
  children: {
    title: '자녀',
    empty: '만 14세 미만 자녀는 보호자 동의와 연결 코드로 참여해요.',
    register: '자녀 등록',
    join: '보호자 되기',
    joinFor: '{{name}} 보호자 되기',
    waiting: '아직 연결 전이에요',
    expired: '코드가 만료됐어요',
    yours: '내가 보호자예요',
    outside: '이 공간에는 없지만 보호자 연결은 그대로예요.',
    theirs: '보호자: {{guardian}}',
    keep: '그대로 두기',
    unlink: {
      action: '연결 해제',
      title: '{{name}} 연결을 해제할까요?',
      message:
        '보호자 동의가 취소돼요. 이 공간에 다른 보호자가 없으면 자녀는 공간에서 나가게 돼요. 보호자가 한 명도 없으면 새 코드가 있어야 앱을 쓸 수 있어요.',
    },
    cancel: {
      action: '코드 취소',
      title: '{{name}} 연결 코드를 취소할까요?',
      message: '이 코드는 바로 쓸 수 없게 돼요.',
    },
    remove: { action: '지우기' },
  },
  register: {
    name: '자녀 이름',
    yearError: '{{first}}년부터 {{last}}년 사이로 입력해 주세요. 만 14세 이상은 초대로 참여해요.',
    consent: '보호자 동의',
    tickAll: '모든 항목에 동의해야 계속할 수 있어요.',
    checkNext: '이어서 기기에서 본인 확인을 해요.',
    action: '동의하고 코드 받기',
    next: '{{name}}의 기기에서 로그인하고 태어난 해를 입력한 뒤, 이 코드를 넣어 주세요. 이미 앱을 쓰고 있다면 설정의 ‘보호자 추가’에 넣으면 돼요.',
    linked: '{{name}} 계정이 연결됐어요. 이제 내가 보호자예요.',
    ended: '이제 쓸 수 없는 코드예요.',
    done: '완료',
  },
  correct: { title: '자녀 정보 수정', gone: '보호자 연결이 해제된 자녀예요.' },
  elsewhere: {
    title: '내 자녀',
    hint: '보호자 연결은 그대로예요. 일정을 다시 함께 보려면 내 가족 공간에 자녀를 등록해 주세요.',
  },
  consent: {
    guardian: '저는 이 아이의 부모 또는 법정대리인이에요.',
    stored: '자녀의 이름, 태어난 해, 로그인 식별자, 일정을 계정 삭제 때까지 보관하는 데 동의해요.',
    shared: '자녀가 이 공간의 일정과 소식을 보고, 멤버가 자녀의 이름과 완료 표시를 보는 데 동의해요.',
    withdrawal: '위치 정보는 수집하지 않으며, 연결을 해제하면 동의를 철회할 수 있음을 확인했어요.',
  },
  code: {
    label: '연결 코드',
    action: '계정 연결하기',
    terms: '한 번만 쓸 수 있어요\n{{until}}까지',
    message: '가족 달력에 로그인하고 연결 코드를 입력해 주세요: {{code}} ({{until}}까지 한 번만 쓸 수 있어요)',
  },
  guardians: {
    title: '보호자',
    add: '보호자 추가',
    hint: '이미 같은 공간에 있는 어른이 만든 코드만 쓸 수 있어요.',
    added: '보호자를 추가했어요',
  },
  alone: {
    line: '계정 연결이 해제됐어요',
    message: '앱을 다시 쓰려면 보호자에게 새 연결 코드를 요청해 주세요. 내 개인 일정은 그대로 있어요.',
  },
} satisfies typeof en;
