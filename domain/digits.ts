// Every Indian script, Devanagari to Malayalam, keeps its digits at 0x66–0x6F of its block.
const INDIAN_SCRIPTS = /[\u0900-\u0d7f]/g;
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Typed or pasted figures with ASCII digits and none of the marks that contact lists add. */
export function plainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(INDIAN_SCRIPTS, (letter) => {
      const digit = (letter.charCodeAt(0) % 0x80) - 0x66;
      return digit >= 0 && digit <= 9 ? String(digit) : letter;
    })
    .trim();
}

/** "1,50,000" */
export const groupDigits = (whole: number): string =>
  String(whole).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
