export function createFakePrinter() {
  const printedPages: string[] = [];
  return { printedPages, printHtml: async (html: string) => void printedPages.push(html) };
}
