// The server's students/name_search.py has the same rule. Its search_cases.json tests both.

// Combining marks, the dots with which ten-key Korean keyboards compose a vowel, and punctuation.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u119e\u11a2\s\u2010-\u2015'\u2018\u2019\u02bb\u02bc.,-]/g;
// Letters that neither `normalize` nor `toLowerCase` folds.
const BASE_LETTERS = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ς: "σ",
};
const FIRST_FINAL_CODE = 0x11a8;
const FINAL_KEYS =
  "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ";
const JAMO_KEYS = {
  ...Object.fromEntries(
    FINAL_KEYS.split(" ").map((keys, index) => [
      String.fromCharCode(FIRST_FINAL_CODE + index),
      keys,
    ]),
  ),
  ㅀ: "ㄹㅎ",
  ㅄ: "ㅂㅅ",
  ㅘ: "ㅗㅏ",
  ㅙ: "ㅗㅐ",
  ㅚ: "ㅗㅣ",
  ㅝ: "ㅜㅓ",
  ㅞ: "ㅜㅔ",
  ㅟ: "ㅜㅣ",
  ㅢ: "ㅡㅣ",
};
const KEYSTROKES = new Map(
  Object.entries({ ...BASE_LETTERS, ...JAMO_KEYS }).map(([letter, keys]) => [
    letter.normalize("NFKD"),
    keys.normalize("NFKD"),
  ]),
);
const LONE_CONSONANTS = /[ㄱ-ㅎ]/g;
// Makes a syllable of a lone consonant in a text, as in the class ㄱ반.
const VOWEL_FILLER = "\u1160";
const SYLLABLE_REST = "[\u1160-\u1175]+[\u1100-\u1112]{0,2}";
const REGEXP_METACHARACTERS = /[\\^$*+?()[\]{}|]/g;

/** Returns whether `text`, without its spaces, contains each word of `searchText`. */
export function matchesSearch(text: string, searchText: string): boolean {
  const keystrokes = convertToKeystrokes(text.replace(LONE_CONSONANTS, `$&${VOWEL_FILLER}`));
  return searchText
    .split(/\s+/)
    .every((word) => new RegExp([...word].map(buildCharacterPattern).join("")).test(keystrokes));
}

/** While 한도윤 is typed, the field shows 한동, whose keystrokes are a prefix of the name's. */
function convertToKeystrokes(text: string): string {
  const letters = [...text.normalize("NFKD").toLowerCase().replace(IGNORED_CHARACTERS, "")];
  return letters.map((letter) => KEYSTROKES.get(letter) ?? letter).join("");
}

/** A lone Hangul consonant matches each syllable that starts with it. */
function buildCharacterPattern(character: string): string {
  const keystrokes = convertToKeystrokes(character);
  if (character.match(LONE_CONSONANTS)) {
    return [...keystrokes].map((key) => key + SYLLABLE_REST).join("");
  }
  return keystrokes.replace(REGEXP_METACHARACTERS, "\\$&");
}
