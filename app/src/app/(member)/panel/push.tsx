import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { PushFields } from '@/components/pushes/PushFields';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { usePushForm } from '@/lib/pushes/use-push-form';
import { describeReach } from '@/lib/pushes/wording';
import { showToast } from '@/lib/toast';
import { useRouteParams } from '@/lib/use-route-params';

function showHistory() {
  showToast(t`Push sent.`, { tone: 'success' });
  router.dismissTo('/panel/pushes');
}

export default function PushComposerScreen() {
  const { to, name } = useRouteParams<{ to?: string; name?: string }>();
  const form = usePushForm(to ? { id: to, name: name ?? to } : null, showHistory);
  return (
    <Page
      title={t`New push`}
      back="/panel/pushes"
      form
      footer={
        <PillButton
          label={t`Send push`}
          icon="send-outline"
          busy={form.busy}
          onPress={form.start}
        />
      }
    >
      <PushFields form={form} />
      <ConfirmDialog
        visible={form.toConfirm !== null}
        title={t`Send to everyone?`}
        message={form.toConfirm ? describeReach(form.toConfirm) : undefined}
        yesLabel={t`Send`}
        onYes={form.confirm}
        onNo={form.cancel}
      />
    </Page>
  );
}
