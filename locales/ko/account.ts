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
    unlinkMessage: '이 소셜 계정으로는 더 이상 로그인할 수 없어요. 다른 내용은 그대로예요.',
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
    signInAgain: '또는 다시 로그인해서 삭제하기',
    question: '계정을 삭제할까요?',
    final: '삭제하면 되돌릴 수 없고, 어떤 내용도 복구할 수 없어요.',
    done: '계정을 삭제했어요',
  },
} satisfies typeof en;
