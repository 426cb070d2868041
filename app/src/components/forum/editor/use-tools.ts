import { useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { applyTool, type Selection, type Tool } from '@/lib/markup/tools';

/** Joins the toolbar to a field: give the field `input`, and the toolbar `apply`. */
export function useTools(text: string, onChange: (text: string) => void) {
  const ref = useRef<TextInput>(null);
  const current = useRef<Selection | null>(null);
  // Set only after a tool, or the field would fight the keyboard for the cursor.
  const [placed, setPlaced] = useState<Selection | undefined>(() => ({
    start: text.length,
    end: text.length,
  }));

  function apply(tool: Tool): void {
    const end = { start: text.length, end: text.length };
    const result = applyTool(text, current.current ?? end, tool);
    current.current = result.selection;
    onChange(result.text);
    setPlaced(result.selection);
    ref.current?.focus();
  }

  const input: TextInputProps = {
    selection: placed,
    onChangeText(typed) {
      setPlaced(undefined);
      onChange(typed);
    },
    onSelectionChange({ nativeEvent: { selection } }) {
      current.current = selection;
      setPlaced(undefined);
    },
  };
  return { ref, input, apply };
}
