import { replyProblem } from '@rpg/contract/forum-rules';
import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/lib/session/use-me';

import { Pager } from './Pager';
import { QuickReply } from './QuickReply';

interface ThreadFooterProps {
  /** Any page of the thread. */
  known: ThreadPage;
  /** Unknown while the page of a linked post is being found. */
  page: number | undefined;
  onTurn: (page: number) => void;
  onReplied: (post: ForumPost) => void;
}

export function ThreadFooter({ known, page, onTurn, onReplied }: ThreadFooterProps) {
  const { board, thread, pageCount } = known;
  const closed = replyProblem({ userId: useMe().id, board, thread });
  const [typing, setTyping] = useState(false);
  return (
    <>
      {page !== undefined && pageCount > 1 && (!typing || closed) && (
        <Pager page={page} pageCount={pageCount} onTurn={onTurn} />
      )}
      {closed ? (
        <Notice tone="warning" icon="lock-closed-outline" message={closed.message} />
      ) : (
        <QuickReply
          threadId={thread.id}
          maxLength={board.maxPostLength}
          typing={typing}
          onFocusChange={setTyping}
          onSent={onReplied}
        />
      )}
    </>
  );
}
