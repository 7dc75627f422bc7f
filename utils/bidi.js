const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const LETTER_PATTERN = /\p{L}/u;
// The Hebrew to Arabic Extended-A blocks, and the Hebrew and Arabic presentation forms.
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter in `text` ("ltr" or "rtl"), or undefined if it has no letter. */
export function getTextDirection(text) {
  const firstLetter = text.match(LETTER_PATTERN)?.[0];
  if (firstLetter === undefined) {
    return undefined;
  }
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Keeps an email address, phone number, code or URL in left-to-right order inside any sentence. */
export function isolateLtr(text) {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Lets `text` take its own direction without reordering the sentence around it. */
export function isolateText(text) {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
