import { t } from '@lingui/core/macro';
import { gameCredentialsSchema, linkByPassword } from '@rpg/contract/game-links';
import { problemOf } from '@rpg/contract/validation';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { request } from '../api/client';
import { failureMessage, isRefusal } from '../api/failure';
import { refreshGameLinks } from './use-game-links';

type Values = Record<'username' | 'password', string>;

function fieldErrors(values: Values): Partial<Values> {
  const problem = (field: keyof Values) => {
    const { error } = gameCredentialsSchema.shape[field].safeParse(values[field]);
    return error && problemOf(error).message;
  };
  return {
    username: values.username.trim() ? problem('username') : t`Enter your name in the game.`,
    password: values.password ? problem('password') : t`Enter your password.`,
  };
}

/** The password lives only as long as the form. */
export function usePasswordLink(onLinked: () => void) {
  const [values, setValues] = useState<Values>({ username: '', password: '' });
  const [errors, setErrors] = useState<Partial<Values>>({});
  const attempt = useMutation({
    mutationFn: (body: Values) => request(linkByPassword, { body }),
    gcTime: 0,
    onSuccess() {
      void refreshGameLinks();
      onLinked();
    },
  });
  const failure = attempt.error ? failureMessage(attempt.error) : undefined;
  const isWrong = isRefusal(attempt.error, 'bad_credentials');

  return {
    values,
    busy: attempt.isPending,
    usernameError: errors.username,
    passwordError: isWrong ? failure : errors.password,
    trouble: isWrong ? undefined : failure,
    edit(field: keyof Values, text: string) {
      setValues((held) => ({ ...held, [field]: text }));
      setErrors((held) => ({ ...held, [field]: undefined }));
      if (isWrong) attempt.reset();
    },
    submit() {
      if (attempt.isPending) return;
      const found = fieldErrors(values);
      setErrors(found);
      if (!found.username && !found.password) attempt.mutate(values);
    },
  };
}
