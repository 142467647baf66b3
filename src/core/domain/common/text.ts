// Letters whose stroke or ligature Unicode normalisation does not separate.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
}

const ACCENT_PATTERN = new RegExp(`[\u0300-\u036f${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')

/** Removes case and accents, for comparisons in which "Café" equals "cafe". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, (character) => PLAIN_LETTERS[character] ?? '')
}
