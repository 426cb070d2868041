import { t } from '@lingui/core/macro';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import type { SignInFormState } from '@/lib/session/use-sign-in-form';

export function CodeField({ form }: { form: SignInFormState }) {
  const username = form.values.username.trim();
  return (
    <>
      <AppText tone="muted">
        {t`“${username}” has two-factor sign-in. Enter the code that the website would ask for.`}
      </AppText>
      <Field
        label={t`Two-factor code`}
        value={form.values.code}
        onChangeText={(text) => form.edit('code', text)}
        error={form.codeError}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
