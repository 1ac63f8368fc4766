import type en from '../en/auth';

export default {
  line: '내 하루와 우리의 하루를 한눈에',
  provider: { kakao: '카카오', apple: 'Apple', google: 'Google' },
  continueWith: { kakao: '카카오 로그인', apple: 'Apple로 계속하기', google: 'Google로 계속하기' },
  needsPhone: '로그인은 휴대폰 앱에서 할 수 있어요. iPhone이나 Android 휴대폰에서 가족 달력을 열어 주세요.',
  noProvider: '이 앱과 서버에서 함께 쓸 수 있는 로그인 방법이 없어요. 서버 관리자에게 문의해 주세요.',
  ended: {
    deleted: '계정이 삭제됐어요',
    revoked: '이 기기에서 로그아웃되어 일정 알림이 멈췄어요. 알림을 받으려면 다시 로그인해 주세요.',
  },
  local: {
    name: '로컬 로그인에 쓸 이름',
    example: '예: 민아',
    hint: '실제 계정을 쓰지 않는 로컬 로그인이에요. 같은 이름과 버튼으로 다시 들어올 수 있어요.',
    sample: '예시 가족으로 둘러보기',
  },
  profile: {
    title: '만나서 반가워요',
    line: '두 가지만 알려 주세요',
    name: '이름',
    nameHint: '같은 공간의 멤버에게 보여요.',
    birthYear: '태어난 해',
    birthYearExample: '네 자리 숫자',
    birthYearHint: '만 14세 미만은 보호자를 통해 가입해요.',
    birthYearError: '태어난 해를 1985처럼 네 자리로 입력해 주세요.',
    birthday: {
      question: '올해 생일이 지났나요?',
      yes: '네, 만 14세예요',
      no: '아직 안 지났어요',
      error: '둘 중 하나를 골라 주세요.',
    },
    action: '시작하기',
  },
  guardian: {
    title: '보호자 동의가 필요해요',
    line: '가족과 함께 시작해요',
    message:
      '만 14세 미만은 부모님이나 보호자가 계정을 만들어 줘요. 보호자에게 연결 코드를 요청해 주세요. 입력한 정보는 저장하지 않았어요.',
    where: '보호자가 가족 공간의 멤버 탭에서 만들 수 있어요.',
    back: '로그인으로 돌아가기',
  },
} satisfies typeof en;
