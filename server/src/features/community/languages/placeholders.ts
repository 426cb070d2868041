import { type CompiledMessage, compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const CHOICES = ['plural', 'select', 'selectordinal'];

function namesIn(message: CompiledMessage): string[] {
  return message.flatMap((token) => {
    if (typeof token === 'string') return [];
    const [name, kind = '', forms] = token;
    if (!CHOICES.includes(kind)) return [name];
    const branches = forms as Record<string, unknown>;
    if (!branches.other) throw new Error(`{${name}} has no \`other\` form`);
    return [name, ...Object.values(branches).filter(Array.isArray).flatMap(namesIn)];
  });
}

const placeholdersOf = (sentence: string) => new Set(namesIn(compileMessageOrThrow(sentence)));

/** Why the translation cannot stand for the English sentence, or null. */
export function translationProblem(english: string, translation: string): string | null {
  let used: Set<string>;
  try {
    used = placeholdersOf(translation);
  } catch (error) {
    return `Check the braces: ${(error as Error).message.split(/:?\n/)[0]}.`;
  }
  const given = placeholdersOf(english);
  const stray = [...used].find((name) => !given.has(name));
  if (stray !== undefined) return `The English sentence has no {${stray}}.`;
  const lost = [...given].find((name) => !used.has(name));
  if (lost === undefined) return null;
  const hint = translation.includes("'{") ? " A ' before a brace hides it: write ’ there." : '';
  return `The translation lacks {${lost}}.${hint}`;
}
