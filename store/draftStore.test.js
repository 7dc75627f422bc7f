import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_DRAFT } from '../utils/drafts';
import {
  createDraftKey,
  getDraft,
  selectDraftCount,
  updateDraft,
  useDraftStore,
} from './draftStore';
import { endSession, setSession } from './sessionStore';

const SCOPE = { userId: 'user-1', workspaceId: 'workspace-1', ticketId: 'ticket-1' };
const DRAFT_KEY = createDraftKey(SCOPE);
const DRAFT = {
  body: 'Looks like fraud.',
  isInternal: true,
  files: [
    {
      id: 'file-1',
      name: 'log.txt',
      mime: 'text/plain',
      sizeBytes: 5,
      attachmentId: 'attachment-1',
    },
  ],
  ticketChanges: { status: 'pending' },
  mentionedUserIds: ['user-2'],
  idempotencyKey: 'key-1',
};

beforeEach(() => {
  setSession({ token: 'token-1', userId: SCOPE.userId });
  updateDraft(DRAFT_KEY, DRAFT);
});

test('restores every part of a draft after a restart', async () => {
  const storedDrafts = await AsyncStorage.getItem('drafts');
  useDraftStore.setState({ drafts: {} });
  await AsyncStorage.setItem('drafts', storedDrafts);

  await useDraftStore.persist.rehydrate();

  expect(getDraft(DRAFT_KEY)).toEqual(DRAFT);
});

test.each(Object.keys(SCOPE))('keeps a separate draft for another %s', (field) => {
  expect(getDraft(createDraftKey({ ...SCOPE, [field]: 'other' }))).toEqual(EMPTY_DRAFT);
});

test.each(['session_expired', 'unauthenticated'])('keeps the drafts after %s', (reason) => {
  endSession(reason);

  expect(getDraft(DRAFT_KEY)).toEqual(DRAFT);
});

test.each(['signed_out', 'session_revoked'])('clears the drafts after %s', (reason) => {
  endSession(reason);

  expect(useDraftStore.getState().drafts).toEqual({});
});

test('keeps the drafts of an expired user when another user signs out', () => {
  endSession('session_expired');
  setSession({ token: 'token-2', userId: 'user-2' });

  endSession('signed_out');

  expect(getDraft(DRAFT_KEY)).toEqual(DRAFT);
});

test('counts the drafts with content of one user in every workspace', () => {
  updateDraft(createDraftKey({ ...SCOPE, workspaceId: 'workspace-2' }), { body: 'Hello' });
  updateDraft(createDraftKey({ ...SCOPE, ticketId: 'ticket-2' }), { body: ' ', isInternal: true });
  updateDraft(createDraftKey({ ...SCOPE, userId: 'user-2' }), { body: 'Hello' });

  expect(selectDraftCount(useDraftStore.getState(), SCOPE.userId)).toBe(2);
});
