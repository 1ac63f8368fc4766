// A comment from its first letter to the server's answer.
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { addComment } from '@/lib/api/news';
import { useAction, type Action } from './useAction';

export interface CommentDraft {
  body: string;
  setBody(body: string): void;
  send: Action<[]>;
}

export function useCommentDraft(postId: string): CommentDraft {
  const account = useAccount();
  const [body, setBody] = useState('');
  const send = useAction(
    async () => {
      await addComment(account, postId, body);
      // What was typed while it was on its way is the start of the next one.
      setBody((typed) => (typed.startsWith(body) ? typed.slice(body.length).trimStart() : typed));
    },
    { body },
  );
  return { body, setBody, send };
}
