import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useOwnGameLinks } from '@/lib/game-links/use-game-links';
import { useLinkCode } from '@/lib/game-links/use-link-code';
import { useRefreshOnFocus } from '@/lib/query/use-refresh-on-focus';
import { showToast } from '@/lib/toast';
import { space } from '@/theme/tokens';

import { IconSquare } from '../ui/IconSquare';
import { Panel } from '../ui/Panel';
import { PillButton } from '../ui/PillButton';
import { RowContent } from '../ui/RowContent';
import { Sheet } from '../ui/Sheet';
import { LinkCodeView } from './LinkCodeView';
import { PasswordLinkForm } from './PasswordLinkForm';

/** Draws nothing where the owner offers no way to link. */
export function LinkOfferCard() {
  const query = useOwnGameLinks();
  useRefreshOnFocus(query);
  const [proof, setProof] = useState<'password' | 'code' | null>(null);
  const close = () => setProof(null);
  function onLinked(): void {
    close();
    showToast(t`Game account linked.`, { tone: 'success' });
  }
  const links = query.data?.items ?? [];
  const code = useLinkCode(links, onLinked);

  const { password, command } = query.data?.offer ?? {};
  if (!password && !command) return null;

  function showCode(): void {
    setProof('code');
    if (!code.busy && (!code.issued || code.expired)) code.issue();
  }
  const isFirst = links.length === 0;
  return (
    <Panel style={styles.card}>
      <RowContent
        leading={<IconSquare icon="link-outline" />}
        title={isFirst ? t`Link your game account` : t`Link another game account`}
        subtitle={t`Prove that it is yours, and its characters appear in the app.`}
      />
      {password && (
        <PillButton
          variant={isFirst ? 'primary' : 'secondary'}
          label={t`Use my game password`}
          onPress={() => setProof('password')}
        />
      )}
      {!!command && (
        <PillButton
          variant={isFirst && !password ? 'primary' : 'secondary'}
          label={t`Get a code for the game`}
          onPress={showCode}
        />
      )}
      <Sheet visible={proof !== null} title={t`Link a game account`} onClose={close}>
        {proof === 'password' && <PasswordLinkForm onLinked={onLinked} />}
        {proof === 'code' && !!command && <LinkCodeView command={command} code={code} />}
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
