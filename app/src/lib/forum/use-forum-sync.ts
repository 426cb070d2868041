import { postModerated, postsModeratedInBulk } from '@rpg/contract/forum';

import { useOnConnect, useServerEvent } from '../socket/hooks';
import { dropClosedForumScreens, refreshForum, replacePost } from './cache';

export function useForumSync(): void {
  useServerEvent(postModerated, ({ post, threadTitle }) => replacePost(post, threadTitle));
  useServerEvent(postsModeratedInBulk, ({ spreadMs }) => {
    dropClosedForumScreens();
    setTimeout(refreshForum, Math.random() * spreadMs);
  });
  useOnConnect(refreshForum);
}
