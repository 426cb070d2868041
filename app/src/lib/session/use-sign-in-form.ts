import { type Credentials, credentialsSchema } from '@rpg/contract/session';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { signIn } from '../api/client';
import { failureMessage, isRefusal, isTemporary } from '../api/failure';

type FieldErrors = Partial<Record<keyof Credentials, string[]>>;

export function useSignInForm() {
  const [values, setValues] = useState<Credentials>({ username: '', password: '' });
  const [errors, setErrors] = useState<FieldErrors>({});
  const attempt = useMutation({ mutationFn: signIn });
  const { error } = attempt;
  const wrong = isRefusal(error, 'bad_credentials');

  return {
    values,
    busy: attempt.isPending,
    usernameError: errors.username?.[0],
    passwordError: wrong ? failureMessage(error) : errors.password?.[0],
    /** A failure that is not about what was typed. */
    trouble: error && !wrong ? { message: failureMessage(error), retry: isTemporary(error) } : null,
    edit(field: keyof Credentials, text: string) {
      setValues((held) => ({ ...held, [field]: text }));
      setErrors((held) => ({ ...held, [field]: undefined }));
      if (wrong) attempt.reset();
    },
    submit() {
      if (attempt.isPending) return;
      const parsed = credentialsSchema.safeParse(values);
      setErrors(parsed.success ? {} : z.flattenError(parsed.error).fieldErrors);
      if (parsed.success) attempt.mutate(parsed.data);
    },
  };
}
