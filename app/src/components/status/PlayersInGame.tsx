import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Wrap } from '@/components/ui/Wrap';
import { usePlayerNames } from '@/lib/status/use-server-status';
import { space } from '@/theme/tokens';

const FIRST_NAMES = 12;
const MORE_NAMES = 200;

function Names({ names, players }: { names: string[] | null; players: number | null }) {
  const [shown, setShown] = useState(FIRST_NAMES);
  if (!names?.length) {
    return (
      <AppText variant="small" tone="muted">
        {names ? t`Nobody is in the game.` : t`The game is not naming its players right now.`}
      </AppText>
    );
  }
  const hidden = Math.min(names.length - shown, MORE_NAMES);
  const unnamed = (players ?? 0) - names.length;
  return (
    <>
      <Wrap>
        {names.slice(0, shown).map((name, index) => (
          <Badge key={index} label={name} tone="neutral" />
        ))}
      </Wrap>
      {hidden > 0 && (
        <PillButton
          variant="quiet"
          label={plural(hidden, { one: 'Show # more', other: 'Show # more' })}
          onPress={() => setShown(shown + MORE_NAMES)}
        />
      )}
      {hidden <= 0 && unnamed > 0 && (
        <AppText variant="meta" tone="muted">
          {plural(unnamed, {
            one: 'The game does not name # more player.',
            other: 'The game does not name # more players.',
          })}
        </AppText>
      )}
    </>
  );
}

export function PlayersInGame({ players }: { players: number | null }) {
  const query = usePlayerNames();
  return (
    <>
      <SectionTitle title={t`In the game`} />
      <QueryView compact query={query}>
        {({ names }) => (
          <Panel style={styles.panel}>
            <Names names={names} players={players} />
          </Panel>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm } });
