/** Arabic-Indic, Persian, Devanagari, Bengali and Myanmar. Each has ten consecutive digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x1040];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** A phone's number pad types the digits of its own language. */
export function convertToAsciiDigits(text: string): string {
  return Array.from(text.normalize('NFKC'), convertToAsciiDigit).join('');
}
