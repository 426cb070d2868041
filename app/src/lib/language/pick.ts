import { type Community, type Language, SOURCE_LANGUAGE } from '@rpg/contract/community';

const baseOf = (tag: string) => tag.split('-')[0]!.toLowerCase();

/** The member's choice, else the first of the phone's languages that is offered, else the owner's. */
export function pickLanguage(
  { languages, language }: Pick<Community, 'language' | 'languages'>,
  choice: string | null,
  phoneTags: string[],
): Language | undefined {
  const nearest = (tag: string) =>
    languages.find(({ code }) => code.toLowerCase() === tag.toLowerCase()) ??
    languages.find(({ code }) => baseOf(code) === baseOf(tag));
  // Browsers list English after the phone's own language unasked, so the owner's goes before it.
  const [first, ...others] = phoneTags;
  const wishes = [choice, first, ...others.filter((tag) => baseOf(tag) !== SOURCE_LANGUAGE)];
  return [...wishes, language, SOURCE_LANGUAGE].flatMap((tag) => (tag && nearest(tag)) || [])[0];
}
