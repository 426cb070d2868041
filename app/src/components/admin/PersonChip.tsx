import type { Person } from '@rpg/contract/moderation';
import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useCan } from '@/lib/session/use-me';

import { MemberPicker } from './MemberPicker';

interface PersonChipProps {
  label: string;
  person: Person | null;
  onChange: (person: Person | null) => void;
}

/** Narrows a list to one member, and lets go of them at the next tap. */
export function PersonChip({ label, person, onChange }: PersonChipProps) {
  const [picking, setPicking] = useState(false);
  // Choosing someone takes the member search.
  if (!useCan('members') && !person) return null;
  return (
    <>
      <Chip
        label={label}
        icon={person ? 'close' : 'person-outline'}
        selected={person !== null}
        onPress={() => (person ? onChange(null) : setPicking(true))}
      />
      <MemberPicker visible={picking} onPick={onChange} onClose={() => setPicking(false)} />
    </>
  );
}
