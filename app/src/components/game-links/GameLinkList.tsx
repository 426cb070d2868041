import { t } from '@lingui/core/macro';
import type { GameLink } from '@rpg/contract/game-links';
import type { Ban } from '@rpg/contract/session';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, formatDateTime } from '@/lib/format/time';
import { type UnlinkCall, useUnlink } from '@/lib/game-links/use-game-links';
import { space } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { IconSquare } from '../ui/IconSquare';
import { LinkedText } from '../ui/LinkedText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { RowContent } from '../ui/RowContent';
import { SectionTitle } from '../ui/SectionTitle';

interface GameLinkListProps {
  links: GameLink[];
  /** Without it the links can only be read. */
  unlinkCall?: UnlinkCall;
  warning: string;
}

const nameOf = ({ name, gameAccountId }: GameLink) => name ?? t`Account ${gameAccountId}`;

function banTitle({ until }: Ban): string {
  const end = formatDateTime(until);
  return until ? t`Banned from the game until ${end}` : t`Banned from the game with no end date`;
}

function LinkCard({ link, onUnlink }: { link: GameLink; onUnlink?: () => void }) {
  const { gameAccountId, characters, ban } = link;
  const [name, date] = [nameOf(link), formatDate(link.linkedAt)];
  return (
    <Panel label={name} style={styles.card}>
      <RowContent
        leading={<IconSquare icon="link-outline" tone={ban ? 'danger' : 'accent'} />}
        title={name}
        titleLines={1}
        subtitle={characters.join(', ') || t`No characters reported`}
        trailing={
          onUnlink && (
            <IconButton icon="trash-outline" label={t`Unlink ${name}`} onPress={onUnlink} />
          )
        }
      >
        <AppText variant="meta" tone="muted">
          {t`Linked ${date} · ID ${gameAccountId}`}
        </AppText>
      </RowContent>
      {ban && (
        <Notice
          tone="danger"
          icon="ban-outline"
          title={banTitle(ban)}
          message={ban.reason ? <LinkedText text={ban.reason} /> : t`No reason was given.`}
        />
      )}
    </Panel>
  );
}

function UnlinkDialog(props: {
  link: GameLink;
  call: UnlinkCall;
  warning: string;
  onClose(): void;
}) {
  const { unlink, busy } = useUnlink(props.call, props.onClose);
  const name = nameOf(props.link);
  return (
    <ConfirmDialog
      visible
      title={t`Unlink ${name}?`}
      message={props.warning}
      yesLabel={t`Unlink`}
      danger
      busy={busy}
      onYes={() => unlink(props.link)}
      onNo={props.onClose}
    />
  );
}

export function GameLinkList({ links, unlinkCall, warning }: GameLinkListProps) {
  const [asked, setAsked] = useState<GameLink | null>(null);
  return (
    <>
      {links.length > 0 && <SectionTitle title={t`Game accounts`} />}
      {links.map((link) => (
        <LinkCard key={link.id} link={link} onUnlink={unlinkCall && (() => setAsked(link))} />
      ))}
      {asked && unlinkCall && (
        <UnlinkDialog
          link={asked}
          call={unlinkCall}
          warning={warning}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
