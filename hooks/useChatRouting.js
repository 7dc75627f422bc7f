import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getChatRouting, updateChatRouting } from '../api/chats';
import { useChatKeys } from './useChatCache';
import { createMembershipsQuery } from './useMemberships';
import { useUserKey } from './useUserKey';

const LOAD_REFETCH_INTERVAL_MS = 10_000;

export function useChatRouting() {
  return useQuery({
    queryKey: useChatKeys().routing,
    queryFn: getChatRouting,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => state.data !== undefined && LOAD_REFETCH_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useUpdateChatRouting() {
  const queryClient = useQueryClient();
  const keys = useChatKeys();
  const membershipsKey = createMembershipsQuery(useUserKey()).queryKey;

  return useMutation({
    mutationFn: updateChatRouting,
    // Quick taps on a stepper must reach the server in order.
    scope: { id: 'chat-routing' },
    async onSuccess(routing, changes) {
      await queryClient.cancelQueries({ queryKey: keys.routing });
      queryClient.setQueryData(keys.routing, routing);
      if (changes.timezone || changes.workingHours) {
        queryClient.invalidateQueries({ queryKey: keys.list });
        queryClient.invalidateQueries({ queryKey: membershipsKey });
      }
    },
  });
}
