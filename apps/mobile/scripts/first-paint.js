// Runs in the browser, long before the app has arrived. It shows a visitor the splash in their
// language, declares the fonts, and starts downloads that the app would only ask for once it runs.
{
  const { documentElement: page, head } = document;
  const isMember = localStorage.getItem('session') !== null;
  const fileOf = (part) => head.querySelector(`meta[name="part:${part}"]`)?.content;

  const chosen = JSON.parse(localStorage.getItem('language'));
  const spoken = navigator.languages.map((tag) => tag.split('-')[0]);
  page.lang = [chosen, ...spoken].find(fileOf) ?? 'en';
  page.toggleAttribute('data-visitor', !isMember);

  // The app would send them there too, after drawing itself once more. Its router sets the state.
  if (location.pathname === '/' && history.state === null)
    history.replaceState(null, '', isMember ? '/find' : '/welcome');

  const needsRest = isMember || location.pathname !== '/welcome';
  for (const href of needsRest ? ['rest', page.lang].map(fileOf) : []) {
    head.append(
      Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }),
    );
  }

  // One variable font serves all three weights. A browser fetches a subset when a letter needs it.
  const weights = { Figtree_400Regular: 400, Figtree_600SemiBold: 600, Figtree_800ExtraBold: 800 };
  for (const { content, dataset } of head.querySelectorAll('meta[name="font"]')) {
    for (const [family, weight] of Object.entries(weights)) {
      const face = { weight, unicodeRange: dataset.range, display: 'swap' };
      document.fonts.add(new FontFace(family, `url(${content})`, face));
    }
  }
  // A member has them saved, and is spared a first frame in another font.
  if (isMember) for (const family in weights) document.fonts.load(`1em ${family}`).catch(() => {});
}
