<!-- Welcome's title and picture (features/accounts/hero.tsx), shown until the app has arrived. -->
<style>
  #splash {
    display: none;
    position: fixed;
    inset: 0;
    box-sizing: border-box;
    flex-direction: column;
    gap: 8px;
    max-width: 640px;
    margin: auto;
    padding: calc(16px + env(safe-area-inset-top)) 16px 24px;
    color: #13211b;
  }
  @media (prefers-color-scheme: dark) {
    #splash {
      color: #eef3ee;
    }
  }
  [data-visitor] #splash {
    display: flex;
  }
  #splash h1 {
    margin: 0;
    font:
      800 22px/44px system-ui,
      sans-serif;
    letter-spacing: -0.2px;
  }
  #splash section {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
    padding: 12px;
    border-radius: 18px;
    background: #0f4a36;
  }
  #splash svg {
    flex: 1;
    min-height: 0;
  }
  #splash p {
    margin: 0 8px 8px;
    color: #bfd8cc;
    font:
      16px/22px system-ui,
      sans-serif;
  }
  #splash p:first-child {
    color: #fff;
    font:
      800 30px/36px system-ui,
      sans-serif;
    letter-spacing: -0.5px;
  }
  #splash footer {
    display: grid;
    place-items: center;
    height: 160px;
  }
  #splash progress {
    accent-color: var(--focus);
  }
  html:not([lang='en']) #splash [lang='en'],
  html:not([lang='nl']) #splash [lang='nl'] {
    display: none;
  }
</style>
<main id="splash" aria-busy="true">
  <h1>Clubmatch</h1>
  <section>
    <svg viewBox="0 0 360 240" fill="none" aria-hidden="true">
      <g stroke-width="3" stroke-linejoin="round" transform="translate(180 135) rotate(-12)">
        <path
          stroke="#2f6652"
          d="M-156-72h312v144h-312zM-156-54h312M-156 54h312M-84-54v108M84-54v108M-84 0h168M0-84v168"
        />
        <path
          stroke="#d8f35a"
          stroke-linecap="round"
          stroke-dasharray="1 11"
          d="M-122 30q70-120 176-84"
        />
      </g>
      <g transform="translate(264 76) scale(0.56) rotate(35)">
        <circle r="50" fill="#d8f35a" />
        <path
          d="M-37-36a46 46 0 0 1 0 72M37-36a46 46 0 0 0 0 72"
          stroke="#0f4a36"
          stroke-width="7"
        />
      </g>
    </svg>
    <!-- words -->
  </section>
  <footer><progress aria-hidden="true"></progress></footer>
</main>
