export function createFakeClipboard() {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: async (text: string) => void copiedTexts.push(text) };
}
