/** Joins the texts that are present with a middle dot. */
export function joinTexts(...texts: (string | false | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}
