import { t } from '@lingui/core/macro';

import { ContactFields } from '@/components/feedback/ContactFields';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { useContactForm } from '@/lib/feedback/use-contact-form';

export default function ContactRoute() {
  const form = useContactForm();
  return (
    <Page
      title={t`Contact`}
      subtitle={t`Bugs and ideas go straight to the team`}
      form
      footer={
        <PillButton label={t`Send`} icon="send-outline" busy={form.sending} onPress={form.send} />
      }
    >
      <ContactFields form={form} />
    </Page>
  );
}
