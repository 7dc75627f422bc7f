import { find as findLinks } from 'linkifyjs';
import sortBy from 'lodash/sortBy';

// Customers write this text, so a link must not start another app or open a local file.
const ALLOWED_LINK_PATTERN = /^(https?|mailto):/i;

/**
 * Splits `body` into plain text, links and mentions.
 *
 * @param {{start: number, end: number}[]} mentions
 * @returns {{text: string, start: number, url?: string, isMention?: boolean}[]}
 */
export function splitMessageBody(body, mentions = []) {
  const linkRanges = findLinks(body, { defaultProtocol: 'https' })
    .filter(({ href }) => ALLOWED_LINK_PATTERN.test(href))
    .map(({ start, end, href }) => ({ start, end, url: href }));
  const mentionRanges = mentions.map(({ start, end }) => ({ start, end, isMention: true }));

  const segments = [];
  let offset = 0;
  for (const { start, end, ...attributes } of sortBy([...mentionRanges, ...linkRanges], 'start')) {
    if (start >= offset) {
      segments.push(
        { text: body.slice(offset, start), start: offset },
        { text: body.slice(start, end), start, ...attributes },
      );
      offset = end;
    }
  }
  segments.push({ text: body.slice(offset), start: offset });
  return segments.filter(({ text }) => text !== '');
}
