import { hash } from 'node:crypto';

import { deleteProblem, editConflict } from '@rpg/contract/forum-rules';
import { editNeedsSource } from '@rpg/contract/website-refusals';

import type { PostRow } from '../../../core/db/tables/forum';
import { Refusal } from '../../../core/refusal';
import type { Services } from '../../../core/services';
import type { Result } from '../../../links/bridge/protocol';
import { contextOf, findEditable, ownershipOf, refuseOn, requireFit } from '../../forum/actions';
import { findPost } from '../../forum/reading/find';
import { readPost } from '../../forum/reading/posts';
import type { BoardWriter, PostEdit } from '../../forum/writers/writer';
import { writeToForum } from '../threads/collections';
import { aboutPost, askWebsite, withWebsite } from './ask';

type Source = Result<'postSource'>;

/** The mirror's own version misses an edit that changes only what it does not show. */
const versionOf = ({ revision }: Source): number =>
  1 + parseInt(hash('sha256', revision).slice(0, 12), 16);

/** The mirror's body has lost its tags, so an edit that began from it may replace plain text only. */
function requireCurrent(source: Source, post: PostRow, { version = post.version }: PostEdit): void {
  if (version === versionOf(source)) return;
  if (version !== post.version) throw new Refusal('conflict', editConflict());
  if (source.body !== post.body) throw new Refusal('conflict', editNeedsSource());
}

export function editingWrites(
  services: Services,
): Pick<BoardWriter, 'readSource' | 'editPost' | 'deletePost'> {
  const { db } = services.store;

  return {
    async readSource(sender, id) {
      const { post } = await findEditable(db, sender.caller.boards, id);
      const source = await askWebsite(services, 'postSource', aboutPost(sender, post));
      return { body: source.body, version: versionOf(source) };
    },

    async editPost(sender, id, edit) {
      const { boards } = sender.caller;
      const { body } = edit;
      const { post, thread } = await findEditable(db, boards, id);
      await withWebsite(services, async (bridge) => {
        const request = aboutPost(sender, post);
        const source = await bridge.call('postSource', request);
        // The same text is sent all the same, as the mirror may lack a retried edit.
        if (body !== source.body) {
          requireFit(body, boards.require(thread.categoryId));
          requireCurrent(source, post, edit);
        }
        await writeToForum(bridge, 'editPost', { ...request, body, revision: source.revision });
      });
      return readPost(db, boards, id);
    },

    async deletePost(sender, id) {
      const { boards } = sender.caller;
      const { post, thread } = await findPost(db, boards, id);
      // Only the website knows which post is the last.
      refuseOn(deleteProblem(contextOf(boards, thread), ownershipOf(post), true));
      await withWebsite(services, (bridge) =>
        writeToForum(bridge, 'deletePost', aboutPost(sender, post)),
      );
    },
  };
}
