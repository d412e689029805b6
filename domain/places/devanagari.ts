function table(letters: string, sounds: string): Map<string, string> {
  return new Map(sounds.split(' ').map((sound, index) => [letters.charAt(index), sound]));
}

const CONSONANTS = table(
  'कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह',
  'k kh g gh n ch chh j jh n t th d dh n t th d dh n p ph b bh m y r l l v sh sh s h',
);
const VOWELS = table('अआइईउऊऋएऐओऔऑऎऒं', 'a a i i u u ri e ai o au o e o n');
// The last sign is the virama, which leaves a consonant with no vowel at all.
const VOWEL_SIGNS = table('ािीुूृेैोौॉॅॆॊ्', 'a i i u u ri e ai o au o e e o ');

/** Folded Devanagari in Latin letters, as it is said: जयपुर is "jaypur". Other text is kept. */
export function romanize(folded: string): string {
  // "A" stands for the vowel that every bare consonant carries, until it is known to be spoken.
  let latin = '';
  for (const letter of folded) {
    const sign = VOWEL_SIGNS.get(letter);
    const consonant = CONSONANTS.get(letter);
    if (sign !== undefined) latin = latin.replace(/A$/, '') + sign;
    else latin += consonant ? `${consonant}A` : (VOWELS.get(letter) ?? letter);
  }
  return latin
    .replace(/[^\w ]/g, '')
    .replace(/A\b/g, '')
    .replace(/([aeiouA]n?[^aeiouA ]h?)A(?=[^aeiouA ]h?[aeiou])/g, '$1')
    .replace(/n(?=[pb])/g, 'm')
    .toLowerCase()
    .trim();
}
