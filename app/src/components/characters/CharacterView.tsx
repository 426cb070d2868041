import { t } from '@lingui/core/macro';
import type {
  CharacterAdminView,
  CharacterOwner,
  CharacterSummary,
} from '@rpg/contract/characters';
import { memo, useState } from 'react';

import { detailText, ownerText } from '@/lib/characters/labels';
import { useCommunity } from '@/lib/community/use-community';
import { formatMoney } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';
import { useSteps } from '@/lib/use-steps';

import { DetailRow } from '../ui/DetailRow';
import { Panel } from '../ui/Panel';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { CharacterCard } from './CharacterCard';
import { CharacterSections } from './CharacterSections';
import { HistoryChart } from './HistoryChart';
import { MoneyLedger } from './MoneyLedger';
import { MoneyStepRow } from './MoneyStepRow';
import { Timeline } from './Timeline';

const historyTabs = () => [
  { value: 'timeline', label: t`Timeline` },
  { value: 'money', label: t`Money changes` },
];

interface CharacterViewProps {
  /** A member's own summary, or an admin's view of anyone's character. */
  summary: CharacterSummary | CharacterAdminView;
  onOpenOwner?: (owner: CharacterOwner) => void;
}

export const CharacterView = memo(function CharacterView(props: CharacterViewProps) {
  // The card and the chart fill a phone's screen, so the rest follows a frame later.
  const isWhole = useSteps(2) > 1;
  return (
    <>
      <CharacterCard character={props.summary.character} />
      <HistoryChart summary={props.summary} />
      {isWhole && <Records {...props} />}
    </>
  );
});

function Records({ summary, onOpenOwner }: CharacterViewProps) {
  const { character, events } = summary;
  const { currency } = useCommunity();
  const adminView = 'owner' in summary ? summary : null;
  const [record, setRecord] = useState('timeline');
  return (
    <>
      {adminView && adminView.jumps.length > 0 && (
        <>
          <SectionTitle title={t`Largest jumps in 30 days`} />
          <Panel rows label={t`Largest jumps`}>
            {adminView.jumps.map((jump) => (
              <MoneyStepRow key={jump.to} step={jump} />
            ))}
          </Panel>
        </>
      )}

      <SectionTitle title={t`Details`} />
      <Panel rows label={t`Details`}>
        {adminView && (
          <DetailRow
            label={t`Owner`}
            value={ownerText(adminView.owner)}
            onPress={
              adminView.owner.username && onOpenOwner
                ? () => onOpenOwner(adminView.owner)
                : undefined
            }
          />
        )}
        {adminView && <DetailRow label={t`Character ID`} value={character.id} />}
        <DetailRow label={t`Created`} value={formatDate(character.createdAt)} />
        {Object.entries(character.details).map(([label, value]) => (
          <DetailRow
            key={label}
            label={label}
            value={
              typeof value === 'number' && character.wealth?.includes(label)
                ? formatMoney(value, currency)
                : detailText(value)
            }
          />
        ))}
      </Panel>

      <CharacterSections characterId={character.id} forStaff={adminView !== null} />

      <SectionTitle title={t`History`} />
      <SegmentedTabs
        label={t`History`}
        options={historyTabs()}
        value={record}
        onChange={setRecord}
      />
      {record === 'timeline' ? (
        <Timeline events={events} />
      ) : (
        <MoneyLedger characterId={character.id} whole={adminView !== null} />
      )}
    </>
  );
}
