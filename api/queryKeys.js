export function createUserKey(userId) {
  return ['user', userId];
}

export function createWorkspaceKey(userId, workspaceId) {
  return ['workspace', userId, workspaceId];
}
