// A colon followed by digits is a port, as in "example.com:8080".
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i;
/** Text without a scheme must start with a dotted host name, so a word or an email is refused. */
const HOST_PATTERN = /^[^/?#@]+\.[^/?#@]+([/?#]|$)/;

/** Returns `text` as an http or https URL, or undefined for any other scheme or invalid text. */
export function toWebAddress(text: string): string | undefined {
  const trimmedText = text.trim();
  const hasScheme = SCHEME_PATTERN.test(trimmedText);
  if (!hasScheme && !HOST_PATTERN.test(trimmedText)) return undefined;
  const address = hasScheme ? trimmedText : `https://${trimmedText}`;
  if (!/^https?:\/\/[^\s/?#]+([/?#]|$)/i.test(address)) return undefined;
  try {
    return new URL(address).href;
  } catch {
    return undefined;
  }
}
