import { hasMemoryOnlyDraft } from './store';

function askIfUnsaved(event: BeforeUnloadEvent): void {
  if (hasMemoryOnlyDraft()) event.preventDefault();
}

/** Staff's drafts and unsent messages are not on disk, so the browser asks before they are lost. */
export function warnBeforeUnload(): () => void {
  window.addEventListener('beforeunload', askIfUnsaved);
  return () => window.removeEventListener('beforeunload', askIfUnsaved);
}
