import { sharedValue } from '../../../core/db/shared-value';
import type { BridgeBoard, RightsClass } from '../../../links/bridge/records';

export type ClassRights = Pick<RightsClass, 'boards' | 'messages'>;
/** By the `rightsClass` of `users`. */
export type Classes = Record<string, ClassRights>;

export const storedBoards = sharedValue<BridgeBoard[]>('bridge.boards');
export const storedRights = sharedValue<Classes>('bridge.rights');
/** When the reading began that the stored rights came from. */
export const rightsReadAt = sharedValue<number>('bridge.rightsReadAt');
