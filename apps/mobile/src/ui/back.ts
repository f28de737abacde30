import { router, useIsFocused, useRoute, type Href } from 'expo-router';
import { useEffect } from 'react';
import { hasUnsavedForm, leaveForm } from './leave-guard';

/**
 * The open screens that the member has seen, each with its parent. A screen that a link or a reload
 * opened is alone here: the router puts Find behind it, but that is not where the member came from.
 */
const seen = new Map<string, Href>();

/** A route stays seen when its loading screen gives way to the real one, behind another screen. */
const everFocused = new Set<string>();

export function useParentScreen(parent: Href) {
  const { key } = useRoute();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) everFocused.add(key);
    if (!everFocused.has(key)) return;
    seen.set(key, parent);
    return () => void seen.delete(key);
  }, [key, parent, focused]);
}

const cameFromScreen = () => seen.size > 1 && router.canGoBack();

/** To the screen that the member came from or, without one, to this screen's parent. */
export function goBack() {
  if (cameFromScreen()) router.back();
  else router.dismissTo([...seen.values()].at(-1) ?? '/');
}

/** The Back button. A form holds up the router's way back by itself, but not the way to a parent. */
export const pressBack = () => leaveForm(!cameFromScreen() && hasUnsavedForm(), goBack);
