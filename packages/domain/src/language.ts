export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in every language. `{name}` marks a value that is filled in later. */
export type Wording = Record<Language, string>;
export type WordingValues = Record<string, unknown>;

export function fillWording(wording: Wording, language: Language, values: WordingValues = {}) {
  return wording[language].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name] ?? ''));
}
