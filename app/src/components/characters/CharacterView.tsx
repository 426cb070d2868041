import type { CharacterAdminView, CharacterOwner, CharacterStory } from '@rpg/contract/characters';
import { useState } from 'react';

import { detailText, ownerText } from '@/lib/characters/labels';
import { formatDate } from '@/lib/format/time';

import { DetailRow } from '../ui/DetailRow';
import { Panel } from '../ui/Panel';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { CharacterCard } from './CharacterCard';
import { HistoryChart } from './HistoryChart';
import { MoneyLedger } from './MoneyLedger';
import { MoneyStepRow } from './MoneyStepRow';
import { Timeline } from './Timeline';

const RECORDS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'money', label: 'Money changes' },
];

interface CharacterViewProps {
  /** A member's own story, or an admin's view of anyone's character. */
  story: CharacterStory | CharacterAdminView;
  onOpenOwner?: (owner: CharacterOwner) => void;
}

export function CharacterView({ story, onOpenOwner }: CharacterViewProps) {
  const { character, events } = story;
  const adminView = 'owner' in story ? story : null;
  const [record, setRecord] = useState('timeline');
  return (
    <>
      <CharacterCard character={character} />
      <HistoryChart story={story} />

      {adminView && adminView.jumps.length > 0 && (
        <>
          <SectionTitle title="Largest jumps in 30 days" />
          <Panel rows label="Largest jumps">
            {adminView.jumps.map((jump) => (
              <MoneyStepRow key={jump.to} step={jump} />
            ))}
          </Panel>
        </>
      )}

      <SectionTitle title="Details" />
      <Panel rows label="Details">
        {adminView && (
          <DetailRow
            label="Owner"
            value={ownerText(adminView.owner)}
            onPress={adminView.owner.username ? () => onOpenOwner?.(adminView.owner) : undefined}
          />
        )}
        {adminView && <DetailRow label="Character ID" value={character.id} />}
        <DetailRow label="Created" value={formatDate(character.createdAt)} />
        {Object.entries(character.details).map(([label, value]) => (
          <DetailRow key={label} label={label} value={detailText(value)} />
        ))}
      </Panel>

      <SectionTitle title="History" />
      <SegmentedTabs label="History" options={RECORDS} value={record} onChange={setRecord} />
      {record === 'timeline' ? (
        <Timeline events={events} />
      ) : (
        <MoneyLedger characterId={character.id} whole={adminView !== null} />
      )}
    </>
  );
}
