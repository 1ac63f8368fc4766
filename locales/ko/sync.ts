import type en from '../en/sync';

export default {
  offline: '오프라인',
  readOnly: '마지막으로 불러온 내용이에요.',
  waiting_one: '다시 연결되면 1개 항목을 보낼게요.',
  waiting_other: '다시 연결되면 {{count}}개 항목을 보낼게요.',
  refused: '추가한 항목 중 저장하지 못한 것이 있어요.',
  review: '확인하기',
  failing: '최근 변경 내용이 빠져 있을 수 있어요.',
  otherTab: '다른 탭에서 열려 있어요',
  closeOtherTab: '그 탭을 사용하거나, 닫은 뒤 여기서 다시 시도해 주세요.',
  update: '앱을 업데이트해 주세요',
  newerRelease: '이 기기의 데이터는 더 새로운 버전에서 저장됐어요. 그대로 남아 있으니 업데이트하면 열 수 있어요.',
  outdated: '이 버전은 더 이상 동기화할 수 없어요. 추가한 내용은 보관했다가 업데이트 후에 보낼게요.',
  unconfirmed: {
    title: '저장을 확인하지 않고 나갈까요?',
    message: '보냈지만 아직 응답이 없어요. 저장됐을 수도 있고, 안 됐을 수도 있어요.',
    confirm: '나가기',
    cancel: '머무르기',
  },
  fault: { title: '화면에 문제가 생겼어요', message: '저장한 내용은 그대로 있어요.' },
  slowed: '서버가 잠시 기다려 달라고 했어요. 사라진 내용은 없고, 곧 자동으로 다시 동기화해요.',
  otherDatabase: {
    title: '서버의 데이터가 달라졌어요',
    message:
      '서버에 내 계정이 없어요. 이 기기의 내용은 그대로 있어요. 서버 관리자에게 알리거나, 새로 시작하려면 설정에서 로그아웃해 주세요.',
  },
  restore: {
    title: '삭제된 항목이에요',
    message: '수정하는 동안 삭제됐어요. 저장하면 다시 만들어져요.',
    confirm: '되살리기',
  },
} satisfies typeof en;
