import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PortalContext } from '../../contexts/PortalContext';

/**
 * Renders each Portal's content over `children`, the newest on top, and hides
 * everything under the top layer from screen readers. Overlays are ordinary
 * views because iOS cannot present sibling Modals, and a Modal covers toasts.
 */
export default function PortalHost({ children }) {
  const [layersById, setLayersById] = useState(() => new Map());
  const host = useMemo(
    () => ({
      setLayer: (id, element) =>
        setLayersById(layers => new Map(layers).set(id, element)),
      removeLayer: id =>
        setLayersById(
          layers => new Map([...layers].filter(([layerId]) => layerId !== id)),
        ),
    }),
    [],
  );

  // Without `collapsable={false}`, toggling `aria-hidden` would reparent the native views.
  return (
    <PortalContext value={host}>
      <View style={styles.host}>
        <View
          collapsable={false}
          aria-hidden={layersById.size > 0}
          style={styles.content}
        >
          {children}
        </View>
        {[...layersById].map(([id, element], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < layersById.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {element}
          </View>
        ))}
      </View>
    </PortalContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
