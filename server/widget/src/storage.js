/**
 * JSON values under the workspace's prefix. A browser that blocks storage throws on access;
 * the values then last until the page unloads.
 *
 * @param {'localStorage' | 'sessionStorage'} areaName
 */
export function createStorage(areaName, workspaceId) {
  const unsavedValues = new Map();
  const buildKey = (name) => `covedesk:${workspaceId}:${name}`;

  return {
    readValue(name) {
      try {
        return unsavedValues.get(name) ?? JSON.parse(window[areaName].getItem(buildKey(name)));
      } catch {
        return null;
      }
    },
    writeValue(name, value) {
      try {
        window[areaName].setItem(buildKey(name), JSON.stringify(value));
      } catch {
        unsavedValues.set(name, value);
      }
    },
  };
}
