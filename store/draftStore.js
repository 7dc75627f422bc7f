import omitBy from 'lodash/omitBy';

import { EMPTY_DRAFT, hasDraftContent } from '../utils/drafts';
import { createPersistedStore } from './persistedStore';
import { addSessionEndListener } from './sessionStore';

export const DRAFT_CLEARING_END_REASONS = ['signed_out', 'session_revoked'];

export const useDraftStore = createPersistedStore('drafts', () => ({
  /** @type {Record<string, import('../utils/drafts').Draft>} */
  drafts: {},
}));

export function createDraftKey({ userId, workspaceId, ticketId }) {
  return `${userId}/${workspaceId}/${ticketId}`;
}

function isKeyOfUser(draftKey, userId) {
  return draftKey.startsWith(`${userId}/`);
}

export function selectDraft({ drafts }, draftKey) {
  return drafts[draftKey] ?? EMPTY_DRAFT;
}

export function selectDraftCount({ drafts }, userId) {
  return Object.entries(drafts).filter(
    ([draftKey, draft]) => isKeyOfUser(draftKey, userId) && hasDraftContent(draft),
  ).length;
}

export function selectDraftFileIds({ drafts }) {
  return Object.values(drafts).flatMap(({ files }) => files.map(({ id }) => id));
}

export function getDraft(draftKey) {
  return selectDraft(useDraftStore.getState(), draftKey);
}

/** `changes` holds the fields to replace, or is a function of the current draft that returns them. */
export function updateDraft(draftKey, changes) {
  const draft = getDraft(draftKey);
  const updatedDraft = { ...draft, ...(typeof changes === 'function' ? changes(draft) : changes) };
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: updatedDraft } }));
}

/** Does nothing if the file was removed meanwhile. */
export function setDraftAttachmentId(draftKey, fileId, attachmentId) {
  updateDraft(draftKey, ({ files }) => ({
    files: files.map((file) => (file.id === fileId ? { ...file, attachmentId } : file)),
  }));
}

export function removeDraftFile(draftKey, fileId) {
  updateDraft(draftKey, ({ files }) => ({ files: files.filter(({ id }) => id !== fileId) }));
}

function removeDrafts(shouldRemove) {
  useDraftStore.setState(({ drafts }) => ({
    drafts: omitBy(drafts, (draft, draftKey) => shouldRemove(draftKey)),
  }));
}

export function removeDraft(draftKey) {
  removeDrafts((candidateKey) => candidateKey === draftKey);
}

// After an expiry the drafts wait for the same user's next sign-in.
addSessionEndListener(({ reason, userId }) => {
  if (DRAFT_CLEARING_END_REASONS.includes(reason)) {
    removeDrafts((draftKey) => isKeyOfUser(draftKey, userId));
  }
});
