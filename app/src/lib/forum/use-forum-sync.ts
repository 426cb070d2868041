import { postModerated } from '@rpg/contract/forum';

import { useOnConnect, useServerEvent } from '../socket/hooks';
import { refreshForum, replacePost } from './cache';

export function useForumSync(): void {
  useServerEvent(postModerated, ({ post, threadTitle }) => replacePost(post, threadTitle));
  useOnConnect(refreshForum);
}
