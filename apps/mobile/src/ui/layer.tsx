/**
 * Puts a sheet or a question over the whole app, with at most one Modal. When iOS dismisses a Modal
 * that presents another, only the inner one goes, and the outer one stays and takes every touch.
 * So the first layer holds the Modal, and each later one is a plain view inside it.
 */
import { useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, StyleSheet } from 'react-native';
import { createStore, useStore } from '@/client/store';

export type LayerProps = { label: string; onClose: () => void; children: ReactNode };

/** The lowest comes first. */
const layers = createStore<(LayerProps & { id: string })[]>([]);

/** iOS presents no Modal while another is leaving, and does not say when an unmounted one has left. */
const isLeaving = createStore(false);
const TIME_TO_LEAVE_MS = 150;
const FADE_MS = 150;

export function Layer(props: LayerProps) {
  const id = useId();
  useLayoutEffect(() => {
    const open = layers.get();
    const layer = { ...props, id };
    const isOpen = open.some((other) => other.id === id);
    layers.set(isOpen ? open.map((other) => (other.id === id ? layer : other)) : [...open, layer]);
  }, [id, props]);
  useLayoutEffect(() => () => layers.set(layers.get().filter((other) => other.id !== id)), [id]);

  const [lowest, ...later] = useStore(layers);
  const mustWait = useStore(isLeaving);
  if (lowest?.id !== id || mustWait) return null;
  // Its own content is drawn in place, since a text field loses its cursor when its value comes late.
  return <OnlyModal shown={[{ ...props, id }, ...later]} />;
}

function OnlyModal({ shown }: { shown: (LayerProps & { id: string })[] }) {
  const top = shown.at(-1);
  const [isPresented, setPresented] = useState(false);
  useLayoutEffect(() => {
    if (!isPresented) return;
    return () => {
      isLeaving.set(true);
      setTimeout(() => isLeaving.set(false), TIME_TO_LEAVE_MS);
    };
  }, [isPresented]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS ignores a request to present or dismiss that comes during its own animation.
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={top?.label}
      onShow={() => setPresented(true)}
      onRequestClose={top?.onClose}
    >
      {shown.map((layer) => (
        <Pane key={layer.id} isCovered={layer !== top}>
          {layer.children}
        </Pane>
      ))}
    </Modal>
  );
}

function Pane({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  }, [opacity]);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);
  return (
    <Animated.View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
}
