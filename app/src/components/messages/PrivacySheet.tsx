import { t } from '@lingui/core/macro';

import { Panel } from '@/components/ui/Panel';
import { QueryState } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMessagePrivacy } from '@/lib/messages/use-privacy';

export function PrivacySheet({ onClose }: { onClose: () => void }) {
  const { query, unsaved, change } = useMessagePrivacy();
  return (
    <Sheet visible title={t`Message privacy`} onClose={onClose}>
      <QueryState query={query} compact>
        {(saved) => (
          <Panel rows>
            <SwitchRow
              icon="chatbubble-ellipses-outline"
              label={t`Show when I am typing`}
              hint={t`If this is off, you do not see others typing either.`}
              value={unsaved.typing ?? saved.typing}
              onChange={(typing) => change({ typing })}
            />
            <SwitchRow
              icon="checkmark-done-outline"
              label={t`Show when I have seen a message`}
              hint={t`If this is off, you are not told when yours are seen either.`}
              value={unsaved.seen ?? saved.seen}
              onChange={(seen) => change({ seen })}
            />
          </Panel>
        )}
      </QueryState>
    </Sheet>
  );
}
