import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { usePasswordLink } from '@/lib/game-links/use-password-link';

import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { PillButton } from '../ui/PillButton';

export function PasswordLinkForm({ onLinked }: { onLinked: () => void }) {
  const form = usePasswordLink(onLinked);
  const password = useRef<TextInput>(null);
  return (
    <>
      <AppText tone="muted">
        {t`Use the name and password that you type in the game. The password is checked once, and never kept.`}
      </AppText>
      <Field
        label={t`Game name`}
        value={form.values.username}
        onChangeText={(text) => form.edit('username', text)}
        error={form.usernameError}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        ref={password}
        label={t`Game password`}
        value={form.values.password}
        onChangeText={(text) => form.edit('password', text)}
        error={form.passwordError}
        secret
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {!!form.trouble && <Notice tone="danger" message={form.trouble} />}
      <PillButton label={t`Link account`} busy={form.busy} onPress={form.submit} />
    </>
  );
}
