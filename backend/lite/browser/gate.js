// Runs inline. Chat stays closed, and its script is not fetched, unless every line here works.
// A browser that is too old to parse this stops before the first.

// Opera Mini runs a page's scripts on its maker's servers, where a key would be no secret.
const { operamini, TextEncoder } = window;
if (!operamini && TextEncoder && [].includes) {
  crypto.getRandomValues(new Uint8Array(1));
  localStorage.setItem('lite', '1');

  const script = document.createElement('script');
  script.src = document.currentScript.getAttribute('data-src');
  script.onerror = () => (document.getElementById('unloaded').hidden = false);
  document.head.appendChild(script);
  document.getElementById('closed').hidden = true;
  document.getElementById('chat').hidden = false;
}
