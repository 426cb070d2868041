import { OwnerError } from '../core/refusal';
import { acceptPurge } from '../features/website/halt';
import { withServices } from './with-services';

export async function acceptHaltedPurge(dir: string): Promise<void> {
  const halts = await withServices(dir, ({ store }) => store.write(acceptPurge));
  if (halts.length === 0) throw new OwnerError('No sync has halted: there is nothing to accept.');
  for (const { cause, missing, total } of halts) {
    console.log(
      cause === 'reusedIds'
        ? `The next sync will start ${missing} accounts afresh, as other people's.`
        : `The next sync will remove the ${missing} of ${total} ${cause} that are missing.`,
    );
  }
}
