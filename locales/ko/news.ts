import type en from '../en/news';

export default {
  add: '새 소식',
  write: '소식 쓰기',
  edit: '소식 수정',
  edited: '{{when}} · 수정됨',
  empty: '아직 소식이 없어요. 여기에 올린 소식은 모든 멤버가 볼 수 있어요.',
  gone: '삭제되었거나 더 이상 볼 수 없는 소식이에요.',
  comments_one: '댓글 {{count}}개',
  comments_other: '댓글 {{count}}개',
  thread_one: '댓글 {{count}}개',
  thread_other: '댓글 {{count}}개 · 최신순',
  post: {
    label: '전할 소식',
    delete: '소식 삭제',
    ask: '이 소식을 삭제할까요?',
    warning: '댓글과 함께 모든 멤버에게서 삭제돼요.',
  },
  comment: {
    label: '댓글 쓰기',
    send: '보내기',
    unsent: '보내지 못한 댓글',
    delete: '댓글 삭제',
    ask: '이 댓글을 삭제할까요?',
    warning: '모든 멤버에게서 삭제돼요.',
  },
} satisfies typeof en;
