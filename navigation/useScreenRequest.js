import { useEffect } from 'react';

import { useMemberships } from '../hooks/useMemberships';
import { getErrorMessage } from '../i18n/errorMessage';
import { clearScreenRequest, useScreenRequestStore } from '../store/screenRequestStore';
import { selectWorkspace, useWorkspaceStore } from '../store/workspaceStore';
import { showErrorToast } from '../utils/toast';
import { TABS } from './tabs';

function usePendingRequest() {
  const request = useScreenRequestStore((state) => state.request);
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);
  return { request, needsSwitch: (request?.workspaceId ?? workspaceId) !== workspaceId };
}

/** Switches to the workspace that the pending screen request names. */
export function useRequestedWorkspace() {
  const { request, needsSwitch } = usePendingRequest();
  const { data: memberships, isFetching } = useMemberships();

  useEffect(() => {
    if (!needsSwitch || !memberships) {
      return;
    }
    if (memberships.some(({ workspaceId }) => workspaceId === request.workspaceId)) {
      selectWorkspace(request.workspaceId);
    } else if (!isFetching) {
      clearScreenRequest();
      showErrorToast(getErrorMessage({ code: 'not_a_member' }));
    }
  }, [request, needsSwitch, memberships, isFetching]);
}

/** Opens the requested screen once its workspace is active. `navigation` is the root stack's. */
export function useRequestedScreen(navigation) {
  const { request, needsSwitch } = usePendingRequest();

  useEffect(() => {
    if (!request || needsSwitch) {
      return;
    }
    const { name, params } = request;
    clearScreenRequest();
    if (TABS.some((tab) => tab.name === name)) {
      navigation.navigate('Tabs', { screen: name, params }, { pop: true });
    } else {
      navigation.navigate(name, params, { pop: true });
    }
  }, [request, needsSwitch, navigation]);
}
