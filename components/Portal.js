import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';

import { PortalContext } from './PortalHost';

/**
 * Renders `children` in the nearest PortalHost, with the calling screen's navigation and route.
 *
 * `children` reach the host one commit late, so the state of a controlled input must live inside
 * them. Otherwise React Native resets the native text on each keystroke, which ends IME composition.
 */
export default function Portal({ children }) {
  const id = useId();
  const { setContent, removeContent } = useContext(PortalContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // A layout effect updates the host before paint.
  useLayoutEffect(() => {
    setContent(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>,
    );
  }, [id, children, navigation, route, setContent]);

  useLayoutEffect(() => () => removeContent(id), [id, removeContent]);

  return null;
}
