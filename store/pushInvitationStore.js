import { createPersistedStore } from './persistedStore';

export const usePushInvitationStore = createPersistedStore('push-invitation', () => ({
  isDismissed: false,
}));

export function dismissPushInvitation() {
  usePushInvitationStore.setState({ isDismissed: true });
}
