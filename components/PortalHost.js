import { createContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const PortalContext = createContext(null);

/**
 * Draws the content of each Portal over `children`, in mount order. Unlike a native Modal, that content stays in the
 * app's view tree, so toasts and the app lock can cover it.
 */
export default function PortalHost({ children }) {
  const [contentById, setContentById] = useState({});
  const registry = useMemo(
    () => ({
      setContent: (id, content) => setContentById((current) => ({ ...current, [id]: content })),
      removeContent: (id) =>
        setContentById((current) =>
          Object.fromEntries(Object.entries(current).filter(([key]) => key !== id)),
        ),
    }),
    [],
  );
  const layers = Object.entries(contentById);

  return (
    <PortalContext value={registry}>
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.base}>
        {children}
      </View>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={[StyleSheet.absoluteFill, styles.layer]}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

const styles = StyleSheet.create({
  base: { flex: 1 },
  layer: { overflow: 'hidden' },
});
