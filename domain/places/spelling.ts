const UNACCENTED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

export const hasDevanagari = (text: string): boolean => /[\u0900-\u097f]/.test(text);

// Unicode lays out Bengali, Kannada and India's other scripts letter for letter like Devanagari.
function inDevanagari(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u0980-\u0d7f]/g, (letter) =>
      String.fromCharCode(0x900 + (letter.charCodeAt(0) % 0x80)),
    );
}

function withoutAccents(text: string): string {
  return (
    inDevanagari(text)
      .normalize('NFKD')
      // Latin accents, the nukta, and the invisible marks that keyboards and pasting leave behind.
      .replace(/[\u0300-\u036f]|\u093c|[\u0970-\u097f]|[\u200b-\u200f]|[‘’ʻ]/g, '')
      .toLowerCase()
      .replace(/[øłđıßæ]/g, (letter) => UNACCENTED[letter] ?? letter)
      // Hindi writes a nasal before a consonant in three ways: मुम्बई is मुंबई.
      .replace(/\u0901|[ङञणनम]\u094d(?=[क-धप-भ])/g, '\u0902')
  );
}

/** Lower-case words with single spaces, so that case, accents and punctuation never matter. */
export function fold(text: string): string {
  return (/[^ -~]/.test(text) ? withoutAccents(text) : text.toLowerCase())
    .replace(/'/g, '')
    .replace(/[^a-z0-9\u0900-\u0963]+/g, ' ')
    .trim();
}

export const withoutSpaces = (folded: string): string => folded.replace(/ /g, '');

const SOUNDS: Record<string, string> = {
  ee: 'i',
  oo: 'u',
  ph: 'f',
  ch: 'c',
  c: 'k',
  q: 'k',
  x: 'ks',
  w: 'v',
  y: 'i',
  z: 'j',
};

/** One spelling for the many ways an Indian name is written in Latin letters: Shimla, Simlaa. */
export function soundOf(folded: string): string {
  return folded
    .replace(/ee|oo|ph|ch|[cqxwyz ]|(?!^)h/g, (letters) => SOUNDS[letters] ?? '')
    .replace(/(.)\1+/g, '$1');
}
