/** Letters that are not a plain letter plus an accent, so that Unicode does not take them apart. */
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  ı: 'i',
  ð: 'd',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ə: 'e',
  ħ: 'h',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

export const APOSTROPHE = /['‘’ʼʻ`´]/g;

/** Words without case, accents or punctuation: "Adolfo Suárez Madrid–Barajas" gives four. */
export const foldWords = (text: string): string[] =>
  text
    .replace(APOSTROPHE, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(SPECIAL_LETTER, letter => PLAIN[letter]!)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
