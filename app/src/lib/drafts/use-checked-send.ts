import { useState } from 'react';

/** Sends a form whose fields have no problem. Otherwise it shows them, and not before that try. */
export function useCheckedSend<Field extends string>(
  problems: Record<Field, string | null>,
  submit: () => unknown,
) {
  const [shown, setShown] = useState(false);
  return {
    errors: (shown ? problems : {}) as Partial<typeof problems>,
    send() {
      const isFaulty = Object.values(problems).some(Boolean);
      setShown(isFaulty);
      if (!isFaulty) submit();
    },
  };
}
