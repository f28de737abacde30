import { createReloader } from './reloader';

export const reloader = createReloader();

/** Loads what is on screen again, and the rest when it is next shown. It resolves when that is done. */
export const reloadShown = () => reloader.reloadNow();
