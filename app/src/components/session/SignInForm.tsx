import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { useSession } from '@/lib/session/use-session';
import { useSignInForm } from '@/lib/session/use-sign-in-form';
import { space } from '@/theme/tokens';

import { CodeField } from './CodeField';
import { PasswordFields } from './PasswordFields';

export function SignInForm() {
  const session = useSession();
  const form = useSignInForm();
  const expired = session.status === 'signedOut' && session.expired;

  return (
    <Panel style={styles.form}>
      {form.needsCode ? (
        <CodeField form={form} />
      ) : (
        <>
          <AppText tone="muted">{t`Use your account from the community’s website.`}</AppText>
          {expired && <Notice message={t`Your session has ended. Sign in again to go on.`} />}
          <PasswordFields form={form} />
        </>
      )}
      {form.trouble && (
        <Notice
          tone="danger"
          message={form.trouble.message}
          action={form.trouble.retry ? { label: t`Retry`, onPress: form.submit } : undefined}
        />
      )}
      <PillButton label={t`Sign in`} busy={form.busy} onPress={form.submit} />
      {form.needsCode && (
        <PillButton
          label={t`Use another account`}
          variant="quiet"
          disabled={form.busy}
          onPress={form.leaveCodeStep}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, padding: space.xl } });
