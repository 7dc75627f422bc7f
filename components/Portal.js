import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';

import { PortalContext } from './PortalHost';

/** Renders `children` in the nearest PortalHost, with the calling screen's navigation and route. */
export default function Portal({ children }) {
  const id = useId();
  const { setContent, removeContent } = useContext(PortalContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // A layout effect updates the host before paint; a later update would move the cursor of a controlled input.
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
