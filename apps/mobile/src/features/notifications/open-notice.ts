import { router } from 'expo-router';

/** Follows a notice from the inbox or from a push. A push's path comes from outside, so it is checked. */
export function openNotice(path: unknown) {
  if (typeof path !== 'string' || !/^\/\w/.test(path)) return;
  // Navigating to a tab from a screen above the tabs would stack a second set of them.
  if (/^\/(agenda|profile|feed)$/.test(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
