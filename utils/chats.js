import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

export function isActiveWithAgent(chat, userId) {
  return chat.status === 'active' && chat.agentId === userId;
}

/** A queued chat whose visitor has left is not waiting, and is not routed. */
export function isWaiting(chat) {
  return chat.status === 'queued' && chat.visitor.isPresent;
}

/** "https://shop.example/caf%C3%A9" gives "/café". A path that is not UTF-8 stays encoded. */
export function getPagePath(pageUrl) {
  const path = pageUrl.replace(/^https?:\/\/[^/]*/, '') || '/';
  const decodedPath = attempt(decodeURI, path);
  return isError(decodedPath) ? path : decodedPath;
}
