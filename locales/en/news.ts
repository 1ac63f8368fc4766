export default {
  add: 'New post',
  write: 'Write a post',
  edit: 'Edit post',
  edited: '{{when}} · edited',
  empty: 'No news yet. What is shared here reaches everyone in the space.',
  gone: 'This post was deleted, or is no longer shared with you.',
  comments_one: '{{count}} comment',
  comments_other: '{{count}} comments',
  post: {
    label: 'Your news',
    delete: 'Delete post',
    ask: 'Delete this post?',
    warning: 'It and its comments are deleted for everyone.',
  },
  comment: {
    label: 'Your comment',
    send: 'Send',
    unsent: 'Your comment, not sent',
    delete: 'Delete comment',
    ask: 'Delete this comment?',
    warning: 'It is deleted for everyone.',
  },
};
