import { drawnForm, loadFont } from './appearance/font';

/** Whether a signature box can show every character of the name. */
export async function canDrawName(name: string): Promise<boolean> {
  const font = await loadFont();
  return [...drawnForm(name)].every(character =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
  );
}
