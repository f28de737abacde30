/** A browser can leave a screen without asking the router. A phone cannot, and needs none of this. */

/** Listeners run in the order in which they came, so this is called before the router starts. */
export function hearBackBeforeRouter() {}

/** Keeps the screen when the browser's Back is pressed. `onBack` may call `goOn` to leave after all. */
export function useBrowserBack(_active: boolean, _onBack: (goOn: () => void) => void) {}

/** Has the browser ask before it reloads or closes the page. */
export function useUnloadWarning(_active: boolean) {}
