import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import { hasUnsavedForm, leaveForm } from './leave-guard';

/**
 * The open screens that the member has seen, each with its parent. A screen that a link or a reload
 * opened is alone here: the router puts Find behind it, but that is not where the member came from.
 */
const seen = new Map<string, Href>();

export function useParentScreen(parent: Href) {
  const id = useId();
  const focused = useIsFocused();
  const [wasSeen, setSeen] = useState(focused);
  if (focused && !wasSeen) setSeen(true);
  useEffect(() => {
    if (!wasSeen) return;
    seen.set(id, parent);
    return () => void seen.delete(id);
  }, [id, parent, wasSeen]);
}

const cameFromScreen = () => seen.size > 1 && router.canGoBack();

/** To the screen that the member came from or, without one, to this screen's parent. */
export function goBack() {
  if (cameFromScreen()) router.back();
  else router.dismissTo([...seen.values()].at(-1) ?? '/');
}

/** The Back button. A form holds up the router's way back by itself, but not the way to a parent. */
export const pressBack = () => leaveForm(!cameFromScreen() && hasUnsavedForm(), goBack);
