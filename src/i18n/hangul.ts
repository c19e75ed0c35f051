const HANGUL_SYLLABLE = /[가-힣]/;
const POSITION_INSIDE_HANGUL_WORD = /(?<=\S)(?=[가-힣])|(?<=[가-힣])(?=\S)/g;
const WORD_JOINER = "\u2060";

export function containsHangul(text: string): boolean {
  return HANGUL_SYLLABLE.test(text);
}

/** Prevents line breaks inside the words of `text` that contain Hangul. */
export function insertWordJoiners(text: string): string {
  return text.replace(POSITION_INSIDE_HANGUL_WORD, WORD_JOINER);
}
