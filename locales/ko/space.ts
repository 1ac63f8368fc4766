import type en from '../en/space';

export default {
  title: '공간',
  line: '함께 계획하는 사람들',
  create: '공간 만들기',
  enterCode: '코드 입력',
  type: { family: '가족', couple: '커플', friends: '친구' },
  role: { owner: '소유자', editor: '편집자', viewer: '보기 전용', child: '자녀' },
  memberCount_one: '멤버 {{count}}명',
  memberCount_other: '멤버 {{count}}명',
  empty: {
    title: '함께하면 더 좋아요',
    message: '가족, 연인, 친구와 쓸 공간을 만들거나 초대 코드로 참여해 보세요.',
    child: '보호자가 계정을 연결하면 가족 공간이 여기에 보여요.',
  },
  form: {
    title: '새 공간',
    type: '누구와 함께하나요?',
    name: '이름',
    example: { family: '우리 가족', couple: '우리 둘', friends: '독서 모임' },
    about: {
      family: '온 가족이 함께 써요. 자녀 계정도 연결할 수 있어요.',
      couple: '두 사람만 함께할 수 있어요.',
      friends: '친구들과 함께 써요.',
    },
  },
  join: {
    title: '공간 참여',
    code: '초대 코드',
    hint: '공간 소유자에게 받은 여섯 자리 코드를 입력해 주세요.',
    action: '참여',
    done: '{{name}}에 참여했어요',
  },
  gone: { title: '공간', message: '삭제되었거나 더 이상 참여하고 있지 않은 공간이에요.', action: '내 공간 보기' },
  you: '{{name}} (나)',
  invite: {
    title: '초대하기',
    role: '초대할 역할',
    about: {
      editor: '일정을 추가, 수정, 완료하고 소식을 올릴 수 있어요.',
      viewer: '일정과 소식을 보고 댓글을 남길 수 있어요.',
    },
    create: '초대 코드 만들기',
    another: '다른 사람 초대하기',
    code: '초대 코드 {{code}}',
    terms: '{{role}} · 한 번만 쓸 수 있어요\n{{until}}까지',
    share: '코드 공유',
    shareFailed: '초대를 공유하지 못했어요. 코드를 직접 보내 주세요.',
    copied: '초대 문구를 복사했어요. 메시지에 붙여 넣어 주세요.',
    message:
      '가족 달력의 ‘{{name}}’ 공간에 초대해요. 공간 탭에서 ‘코드 입력’을 누르고 입력해 주세요: {{code}} ({{until}}까지 한 번만 쓸 수 있어요)',
  },
} satisfies typeof en;
