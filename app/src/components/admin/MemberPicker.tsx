import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import { SEARCH_MAX_LENGTH } from '@rpg/contract/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { MoreButton } from '@/components/ui/MoreButton';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { searchLabel } from '@/lib/admin/member-labels';
import { useMemberSearch } from '@/lib/admin/use-member-search';
import { useCan } from '@/lib/session/use-me';

import { MemberRow } from './MemberRow';

interface MemberPickerProps {
  visible: boolean;
  onClose: () => void;
  /** The sheet asks to be closed as well. */
  onPick: (member: Person) => void;
  title?: string;
}

function Results({ onPick }: Pick<MemberPickerProps, 'onPick'>) {
  const [text, setText] = useState('');
  const label = searchLabel(useCan('characters'));
  const { query, members } = useMemberSearch(text);
  return (
    <>
      <Field
        label={label}
        value={text}
        onChangeText={setText}
        maxLength={SEARCH_MAX_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      <View style={styles.results}>
        <QueryView
          query={query}
          compact
          isEmpty={() => members.length === 0}
          empty={{ icon: 'search-outline', title: t`Nobody matches`, hint: t`Try fewer letters.` }}
        >
          {() => (
            <Panel rows>
              {members.map((member) => (
                <MemberRow
                  key={member.id}
                  plain
                  member={member}
                  onPress={() => onPick({ id: member.id, name: member.username })}
                />
              ))}
            </Panel>
          )}
        </QueryView>
        <MoreButton query={query} />
      </View>
    </>
  );
}

export function MemberPicker({ visible, onClose, onPick, title }: MemberPickerProps) {
  const pick = (member: Person) => {
    onPick(member);
    onClose();
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={title ?? t`Choose a member`}>
      <Results onPick={pick} />
    </Sheet>
  );
}

// Taller than any phone, so that the field stays at the top while the results change under it.
const styles = StyleSheet.create({ results: { minHeight: 900 } });
