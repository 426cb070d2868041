import { t } from '@lingui/core/macro';
import { type Credentials, credentialsSchema } from '@rpg/contract/session';
import { problemOf } from '@rpg/contract/validation';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { signIn } from '../api/client';
import { failureMessage, isRefusal, isTemporary } from '../api/failure';
import { deviceKey } from './device-key';

type Values = Record<'username' | 'password' | 'code', string>;
type FieldErrors = Partial<Values>;

function fieldErrors(values: Values, needsCode: boolean): FieldErrors {
  const problem = (field: keyof Values) => {
    const { error } = credentialsSchema.shape[field].safeParse(values[field]);
    return error && problemOf(error).message;
  };
  return {
    username: values.username.trim() ? problem('username') : t`Enter your username.`,
    password: values.password ? problem('password') : t`Enter your password.`,
    ...(needsCode && { code: values.code.trim() ? problem('code') : t`Enter the code.` }),
  };
}

export function useSignInForm() {
  const [values, setValues] = useState<Values>({ username: '', password: '', code: '' });
  const [errors, setErrors] = useState<FieldErrors>({});
  const [needsCode, setNeedsCode] = useState(false);
  const attempt = useMutation({
    mutationFn: async (given: Credentials) => signIn({ ...given, deviceKey: await deviceKey() }),
    onError(failure) {
      if (isRefusal(failure, 'code_required')) setNeedsCode(true);
      if (isRefusal(failure, 'bad_credentials')) setNeedsCode(false);
    },
  });
  const { error } = attempt;
  const refusedAs = (code: 'bad_credentials' | 'bad_code') =>
    isRefusal(error, code) ? failureMessage(error) : undefined;
  const aboutAField = isRefusal(error, 'bad_credentials', 'bad_code', 'code_required');

  return {
    values,
    needsCode,
    busy: attempt.isPending,
    usernameError: errors.username,
    passwordError: refusedAs('bad_credentials') ?? errors.password,
    codeError: errors.code ?? refusedAs('bad_code'),
    /** A failure that is not about what was typed. */
    trouble:
      error && !aboutAField ? { message: failureMessage(error), retry: isTemporary(error) } : null,
    edit(field: keyof Values, text: string) {
      setValues((held) => ({ ...held, [field]: text }));
      setErrors((held) => ({ ...held, [field]: undefined }));
      if (aboutAField) attempt.reset();
    },
    leaveCodeStep() {
      setNeedsCode(false);
      setValues((held) => ({ ...held, password: '', code: '' }));
      setErrors({});
      attempt.reset();
    },
    submit() {
      if (attempt.isPending) return;
      const found = fieldErrors(values, needsCode);
      setErrors(found);
      if (Object.values(found).some(Boolean)) return;
      attempt.mutate({ ...values, code: needsCode ? values.code : undefined });
    },
  };
}

export type SignInFormState = ReturnType<typeof useSignInForm>;
