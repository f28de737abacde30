/**
 * The type grows with the screen and shrinks with the number of courts, so that nobody has to
 * scroll.
 */
export const CLUBHOUSE_STYLE = `
html{font-size:max(16px,min(1.9vw,3.3vh))}
html:has(.courts>:nth-child(4)){font-size:max(16px,min(1.5vw,2.6vh))}
html:has(.courts>:nth-child(9)){font-size:max(16px,min(1.05vw,1.9vh))}
header{display:none}
main{max-width:none;padding:1rem 1.25rem;gap:.6rem}
h1{font-size:2.25rem}
.clock{position:absolute;top:1.5rem;right:1.25rem;padding:.3rem .8rem;border-radius:14px;font-size:1.5rem;font-weight:800;background:var(--goodFill);color:var(--good)}
.courts,.places{display:grid;gap:.6rem;grid-template-columns:repeat(auto-fit,minmax(min(100%,14rem),1fr))}
.places{grid-template-columns:repeat(auto-fill,minmax(min(100%,11rem),1fr));gap:.1rem 1.5rem}
.card{gap:.2rem;padding:.6rem .8rem;align-content:start;break-inside:avoid}
h2{color:var(--primary)}
.line{display:flex;justify-content:space-between;gap:.5rem}
.line b{flex:none}
.courts .line{font-size:1.3rem;font-weight:600}
.courts .line+.line{border-top:2px solid var(--line);padding-top:.2rem}
.name{display:inline-block}
.side{font-size:1.15rem}
#print{justify-self:start;font-size:16px}
@media print{
html,html:has(.courts>:nth-child(n)){font-size:11pt}
:root{--background:#fff;--card:#fff;--text:#000;--muted:#000;--primary:#000;--line:#000}
.clock,#print,.courts~.standings{display:none}
.points{min-width:2.5rem;margin:.15rem 0;border:1px solid;border-radius:4px;text-align:center}
}`;

/** It keeps the last round on screen while the server or the network is away. */
export const CLUBHOUSE_SCRIPT = `
addEventListener('click', (event) => event.target.id === 'print' && print());
if (location.hash === '#print') print();
setInterval(async () => {
  const reply = await fetch(location.href).catch(() => null);
  if (!reply || (!reply.ok && reply.status !== 404)) return;
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
  const [shown, fresh] = [document, page].map((each) => each.querySelector('main'));
  if (shown.innerHTML !== fresh.innerHTML) shown.replaceWith(fresh);
}, 3000);`;
