import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/ui/CardRow';
import { Field } from '@/components/ui/Field';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useMembersNamed } from '@/lib/forum/use-forum';

interface AuthorPickerProps {
  onPick: (author: Person) => void;
  onClose: () => void;
}

export function AuthorPicker({ onPick, onClose }: AuthorPickerProps) {
  const [text, setText] = useState('');
  const members = useMembersNamed(text);
  const pick = (author: Person) => {
    onClose();
    onPick(author);
  };
  return (
    <Sheet visible title={t`Choose an author`} onClose={onClose}>
      <Field
        label={t`Name`}
        value={text}
        onChangeText={setText}
        maxLength={TEXT_LIMITS.username.max}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      <View style={styles.results}>
        <QueryView
          query={members}
          compact
          isEmpty={({ items }) => items.length === 0}
          empty={{
            icon: 'search-outline',
            title: text.trim() ? t`Nobody matches` : t`Whose posts?`,
            hint: t`Type the beginning of a name.`,
          }}
        >
          {({ items }) => (
            <Panel rows>
              {items.map(({ id, username, rank }) => (
                <CardRow
                  key={id}
                  plain
                  leading={<Initial name={username} size={36} />}
                  title={username}
                  meta={rank}
                  onPress={() => pick({ id, name: username })}
                />
              ))}
            </Panel>
          )}
        </QueryView>
      </View>
    </Sheet>
  );
}

// Taller than any phone, so that the field stays at the top while the results change under it.
const styles = StyleSheet.create({ results: { minHeight: 900 } });
