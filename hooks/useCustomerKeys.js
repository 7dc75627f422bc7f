import { useWorkspaceKey } from './useWorkspaceKey';

export function useCustomerKeys() {
  const all = [...useWorkspaceKey(), 'customers'];

  return { lists: [...all, 'list'], details: [...all, 'detail'] };
}
