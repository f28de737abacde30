import type * as Phone from './page';

export const page: typeof Phone.page = {
  setTitle(title) {
    document.title = title;
  },

  setLanguage(code) {
    document.documentElement.lang = code;
  },

  // A browser scrolls unless a listener that was there before the touch began objects.
  holdStill(view, whenever) {
    const element = view as unknown as HTMLElement;
    const object = (event: Event) => whenever() && event.preventDefault();
    element.addEventListener('touchmove', object, { passive: false });
    return () => element.removeEventListener('touchmove', object);
  },
};
