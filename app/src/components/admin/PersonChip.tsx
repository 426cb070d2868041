import type { Person } from '@rpg/contract/moderation';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';

import { MemberPicker } from './MemberPicker';

interface PersonChipProps {
  /** Such as "By" or "About". */
  relation: string;
  person: Person | null;
  onChange: (person: Person | null) => void;
}

/** Narrows a list to one member, and lets go of them at the next tap. */
export function PersonChip({ relation, person, onChange }: PersonChipProps) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Chip
        label={`${relation} ${person?.name ?? 'anyone'}`}
        icon={person ? 'close' : 'person-outline'}
        selected={person !== null}
        onPress={() => (person ? onChange(null) : setPicking(true))}
      />
      <MemberPicker visible={picking} onPick={onChange} onClose={() => setPicking(false)} />
    </>
  );
}
