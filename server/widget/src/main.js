import { openConnection } from './connection.js';
import { createConversation } from './conversation.js';
import { createStorage } from './storage.js';
import { mountView } from './view.js';

const script = document.currentScript;
const workspaceId = script.dataset.workspace;
const siteStorage = createStorage('localStorage', workspaceId);
const tabStorage = createStorage('sessionStorage', workspaceId);

function startWidget() {
  let renderView;
  const conversation = createConversation({
    connection: openConnection({ serverUrl: new URL(script.src).origin, workspaceId, siteStorage }),
    siteStorage,
    tabStorage,
    onChange(state) {
      // Nothing is shown until the server has accepted the site and sent the widget's text.
      if (state.config && state.visitorState) {
        renderView ??= mountView({ config: state.config, conversation, tabStorage });
        renderView(state);
      }
    },
  });
}

if (document.readyState === 'loading') {
  document.addEventListener('DOMContentLoaded', startWidget);
} else {
  startWidget();
}
