import union from 'lodash/union';

import { isTriggerCharacter } from './suggestions';

/**
 * @typedef {object} DraftFile
 * @property {string} id Names the copy of the file on this device.
 * @property {string} name
 * @property {string} mime
 * @property {number} sizeBytes
 * @property {string} [attachmentId] Set once the file is uploaded.
 */

/**
 * @typedef {object} Draft
 * @property {string} body
 * @property {boolean} isInternal
 * @property {DraftFile[]} files
 * @property {object} ticketChanges The field changes that commit with the message.
 * @property {string[]} mentionedUserIds
 * @property {string} [idempotencyKey] Set from the first send until the app has seen the stored message.
 * @property {boolean} [isPickerOpen] Still true after a restart if Android ended the app under the picker.
 */

/** @type {Draft} */
export const EMPTY_DRAFT = {
  body: '',
  isInternal: false,
  files: [],
  ticketChanges: {},
  mentionedUserIds: [],
};

/** Returns the text to send for `body`, as the server stores it. A lone "/" or "@" is no text. */
export function normalizeBody(body) {
  const text = body.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
  return isTriggerCharacter(text) ? '' : text;
}

export function hasMessageContent({ body, files }) {
  return normalizeBody(body) !== '' || files.length > 0;
}

export function hasDraftContent(draft) {
  return hasMessageContent(draft) || Object.keys(draft.ticketChanges).length > 0;
}

/** Returns what is left of `draft` once `message` is stored: whatever was entered after the send. */
export function subtractMessage(draft, message) {
  const body = normalizeBody(draft.body);
  const sentAttachmentIds = message.attachments.map(({ id }) => id);
  const remainder = {
    ...draft,
    body: body.startsWith(message.body) ? body.slice(message.body.length).trimStart() : draft.body,
    files: draft.files.filter(({ attachmentId }) => !sentAttachmentIds.includes(attachmentId)),
  };
  // The mode stays, so that a second note is not emailed by accident.
  return hasMessageContent(remainder)
    ? remainder
    : { ...EMPTY_DRAFT, isInternal: draft.isInternal };
}

/** A later macro replaces a queued field, and adds to the queued tags. */
export function mergeTicketChanges(queuedChanges, { addedTags, ...fieldChanges }) {
  return {
    ...queuedChanges,
    ...fieldChanges,
    ...(addedTags?.length > 0 && { addedTags: union(queuedChanges.addedTags, addedTags) }),
  };
}
