import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { useSession } from '@/lib/session/use-session';
import { useSignInForm } from '@/lib/session/use-sign-in-form';
import { space } from '@/theme/tokens';

export function SignInForm() {
  const session = useSession();
  const form = useSignInForm();
  const password = useRef<TextInput>(null);
  const expired = session.status === 'signedOut' && session.expired;

  return (
    <Panel style={styles.form}>
      <AppText tone="muted">Use your account from the community’s website.</AppText>
      {expired && <Notice message="Your session has ended. Sign in again to go on." />}
      <Field
        label="Username"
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
        label="Password"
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
      {form.trouble && (
        <Notice
          tone="warning"
          message={form.trouble.message}
          action={form.trouble.retry ? { label: 'Retry', onPress: form.submit } : undefined}
        />
      )}
      <PillButton label="Sign in" busy={form.busy} onPress={form.submit} />
    </Panel>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, padding: space.xl } });
