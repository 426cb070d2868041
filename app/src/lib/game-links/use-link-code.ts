import { createLinkCode, type GameLink, gameLinksChanged } from '@rpg/contract/game-links';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { request } from '../api/client';
import { serverNow } from '../api/server-clock';
import { useServerEvent } from '../socket/hooks';

/** A code, from when it is asked for until the game has taken it. */
export function useLinkCode(links: GameLink[], onLinked: () => void) {
  const {
    mutate,
    reset,
    data,
    error,
    isPending,
    variables: earlier,
  } = useMutation({
    mutationFn: (_earlier: GameLink[]) => request(createLinkCode),
  });
  const [expiredCode, setExpiredCode] = useState<string>();

  useEffect(() => {
    if (!data) return;
    const left = Date.parse(data.expiresAt) - serverNow();
    const timer = setTimeout(() => setExpiredCode(data.code), left);
    return () => clearTimeout(timer);
  }, [data]);

  function finish(): void {
    if (!data) return;
    reset();
    onLinked();
  }
  useServerEvent(gameLinksChanged, ({ proved }) => {
    if (proved) finish();
  });
  // The app often sleeps through the event while its member is in the game.
  const gained = !!earlier && links.some(({ id }) => !earlier.some((link) => link.id === id));
  const finishLate = useEffectEvent(finish);
  useEffect(() => {
    if (gained) finishLate();
  }, [gained]);

  return {
    issued: data,
    expired: !!data && data.code === expiredCode,
    error,
    busy: isPending,
    issue: () => mutate(links),
  };
}

export type LinkCode = ReturnType<typeof useLinkCode>;
