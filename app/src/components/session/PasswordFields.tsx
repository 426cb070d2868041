import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { SignInFormState } from '@/lib/session/use-sign-in-form';

export function PasswordFields({ form }: { form: SignInFormState }) {
  const password = useRef<TextInput>(null);
  return (
    <>
      <Field
        label={t`Username`}
        value={form.values.username}
        onChangeText={(text) => form.edit('username', text)}
        error={form.usernameError}
        autoComplete="username"
        textContentType="username"
        importantForAutofill="yes"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        ref={password}
        label={t`Password`}
        secret
        value={form.values.password}
        onChangeText={(text) => form.edit('password', text)}
        error={form.passwordError}
        autoComplete="current-password"
        textContentType="password"
        importantForAutofill="yes"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
