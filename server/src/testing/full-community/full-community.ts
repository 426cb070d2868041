import type { CommunityOptions } from '../community';
import { fillRecords, leaveWorkWaiting, linkCodeOf, moderate, writeEverywhere } from './activity';
import { gatherMembers } from './members';

/**
 * A community with rows in every table, linked to a stand-in website. Ann has done and undergone all
 * that a member can, and ends as a full admin. All that is personal about her holds the word "secret".
 * Its jobs are stopped, so that queues stay filled until `community.restart()`.
 */
export async function startFullCommunity(options: CommunityOptions = {}) {
  const scene = await gatherMembers(options);
  const written = await writeEverywhere(scene);
  await fillRecords(scene);
  await moderate(scene, written);
  await leaveWorkWaiting(scene, written);
  async function stop() {
    await scene.community.stop();
    await scene.website.stop();
  }
  return { ...scene, ...written, linkCode: await linkCodeOf(scene.cat), stop };
}

export type FullCommunity = Awaited<ReturnType<typeof startFullCommunity>>;
