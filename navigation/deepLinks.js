import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';

import appConfig from '../app.json';
import { useServices } from '../context/ServicesProvider';
import { requestScreen } from '../store/screenRequestStore';

const URL_PREFIX = `${appConfig.expo.scheme}://`;

const LINK_CONFIG = {
  screens: {
    Inbox: 'inbox',
    Ticket: 'tickets/:ticketId([\\w-]+)',
    Chats: 'chats',
    Chat: 'chats/:chatId([\\w-]+)',
    Calendar: 'calendar',
    Customers: 'customers',
    Customer: 'customers/:customerId([\\w-]+)',
    Notifications: 'notifications',
    Settings: 'settings',
  },
};

/** Converts "covedesk://tickets/ID?workspaceId=ID" to a screen request, and other URLs to null. */
export function parseDeepLink(url) {
  if (!url?.startsWith(URL_PREFIX)) {
    return null;
  }
  const [path, query] = url.slice(URL_PREFIX.length).split('?');
  const route = getStateFromPath(path, LINK_CONFIG)?.routes[0];
  if (!route) {
    return null;
  }
  const workspaceId = new URLSearchParams(query).get('workspaceId') ?? undefined;
  return { name: route.name, params: route.params, workspaceId };
}

// NavigationContainer's own linking cannot wait for a sign-in or a workspace switch.
export function useDeepLinks() {
  const { links } = useServices();

  useEffect(() => {
    function handleUrl(url) {
      const request = parseDeepLink(url);
      if (request) {
        requestScreen(request);
      }
    }
    handleUrl(links.consumeInitialUrl());
    return links.subscribe(handleUrl);
  }, [links]);
}
