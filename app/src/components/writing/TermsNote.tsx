import { t } from '@lingui/core/macro';
import { termsNotAccepted } from '@rpg/contract/community';
import { useState } from 'react';

import { LegalLinks } from '@/components/session/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { failureMessage } from '@/lib/api/failure';
import { useAcceptTerms } from '@/lib/writing/use-accept-terms';

export function TermsNote() {
  const [reading, setReading] = useState(false);
  const { mutate, isPending, error } = useAcceptTerms();
  return (
    <>
      <Notice
        message={termsNotAccepted().message}
        action={{ label: t`Read and accept`, onPress: () => setReading(true) }}
      />
      <Sheet visible={reading} onClose={() => setReading(false)} title={t`Before you write`}>
        <AppText>
          {t`The terms of use say what you may write here. The staff can remove what breaks them, and mute or ban its author.`}
        </AppText>
        <LegalLinks />
        {error && <Notice tone="danger" message={failureMessage(error)} />}
        <PillButton label={t`I accept the terms`} busy={isPending} onPress={() => mutate()} />
      </Sheet>
    </>
  );
}
