import type en from '../en/account';

export default {
  identities: {
    title: '연결된 계정',
    any: '어느 계정으로 로그인해도 같은 내용을 볼 수 있어요.',
    since: '{{day}} 연결',
    another: '다른 계정 연결',
    link: '연결',
    linked: '{{provider}} 계정을 연결했어요',
    unlink: '연결 해제',
    unlinkTitle: '{{provider}} 연결을 해제할까요?',
    unlinkMessage: '이 계정으로는 더 이상 로그인할 수 없고, 이 계정으로 로그인한 기기는 로그아웃돼요.',
    unlinkHere:
      '지금 쓰는 기기를 포함해 이 계정으로 로그인한 기기가 모두 로그아웃돼요. 연결된 다른 계정으로 다시 로그인해야 해요.',
  },
  proof: {
    title: '본인 확인이 필요해요',
    message: '이미 연결된 계정으로 한 번 더 로그인해 주세요.',
    notYours: '연결된 계정이 아니에요. 평소에 로그인하는 계정으로 다시 시도해 주세요.',
    noneHere: '연결된 계정 중에 이 기기에서 로그인할 수 있는 계정이 없어요. 다른 기기에서 진행해 주세요.',
  },
  devices: {
    title: '로그인한 기기',
    kind: { ios: 'iPhone·iPad', android: 'Android 기기', web: '웹 브라우저', other: '기타 기기' },
    lastUsed: '최근 사용: {{day}}',
    since: '{{day}} 로그인',
    hint: '잃어버렸거나 모르는 기기가 있으면 로그아웃해 주세요. {{days}}일 동안 쓰지 않은 기기는 자동으로 로그아웃돼요.',
    all: '다른 기기 모두 로그아웃',
    oneTitle: '선택한 기기에서 로그아웃할까요?',
    allTitle: '다른 기기에서 모두 로그아웃할까요?',
    message: '접속이 바로 차단돼요. 기기에 저장된 일정, 가계부, 알림은 그 기기가 다음에 연결될 때 지워져요.',
  },
  deletion: {
    title: '계정 삭제',
    line: '되돌릴 수 없어요',
    goes: '개인 일정, 가계부, 알림함, 연결된 계정 정보가 바로 삭제되고 모든 기기에서 로그아웃돼요.',
    goesChild: '이름, 일정, 알림함, 연결된 계정 정보가 바로 삭제되고 모든 기기에서 로그아웃돼요.',
    stays: '공간에 올린 일정, 소식, 댓글은 그대로 남고, 작성자는 ‘이전 멤버’라고 표시돼요.',
    first: '삭제하기 전에 할 일',
    transferFirst: '공간을 다른 멤버에게 넘기거나 삭제해 주세요.',
    unlinkFirst: '자녀 연결을 해제해 주세요.',
    linkedChild: '먼저 보호자에게 연결 해제를 부탁해 주세요. 그다음에 계정을 삭제할 수 있어요.',
    action: '내 계정 삭제',
    question: '계정을 삭제할까요?',
    final: '삭제하면 되돌릴 수 없고, 어떤 내용도 복구할 수 없어요.',
  },
} satisfies typeof en;
