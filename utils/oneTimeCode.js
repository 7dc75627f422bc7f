import { CODE_LENGTH } from '../constants/auth';

// Arabic-Indic, Persian and full-width digits. In each range, the code point modulo 16 is the value.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** Returns the ASCII digits of an edited code field. A pasted whole code replaces `previousCode`. */
export function parseCodeInput(text, previousCode) {
  const digits = text
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\D/g, '');
  const isWholeCodeAppended = digits.length === previousCode.length + CODE_LENGTH;
  return isWholeCodeAppended ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}
