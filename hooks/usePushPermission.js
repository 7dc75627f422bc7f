import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesProvider';

const PERMISSION_KEY = ['device', 'push-permission'];

/** `permission` is undefined until it is known, and is read again on each return to the foreground. */
export function usePushPermission() {
  const queryClient = useQueryClient();
  const { push } = useServices();
  const { data: permission } = useQuery({ queryKey: PERMISSION_KEY, queryFn: push.getPermission });
  const { mutateAsync: requestPermission } = useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_KEY, result),
  });

  return { permission, requestPermission };
}
