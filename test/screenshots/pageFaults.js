/**
 * Runs in the page, and lists what is wrong with the screen or sheet that is on top. `ownWords` are
 * the app's own texts, one a line, which are never cut short, as a member's long name or message may be.
 */
export function pageFaults(ownWords) {
  const SLACK = 1.5;
  const MARKERS = /\[missing |{{|\bundefined\b|\bNaN\b|\[object /;
  const CONTROLS = 'a[href], button, input, select, textarea, [tabindex="0"]';

  const faults = new Set();
  const note = (fault, text) => faults.add(`${fault}: ${text.slice(0, 60)}`);
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const withoutIcons = (text) => text.replace(/\p{Private_Use}/gu, '').trim();
  const withoutAddresses = (text) => text.replace(/\S*\w[/@]\w\S*/g, (address) => ' '.repeat(address.length));

  function rangeOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return range;
  }

  function spillsOut(node) {
    const text = rangeOf(node, 0, node.data.trimEnd().length).getBoundingClientRect();
    const own = node.parentElement.closest('div, h1, a, button').getBoundingClientRect();
    const [left, right] = [Math.max(text.left, own.left), Math.min(text.right, own.right)];
    for (let box = node.parentElement.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor, position } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      const hasEdges =
        overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || box.matches(CONTROLS);
      if (!hasEdges) continue;
      const edge = box.getBoundingClientRect();
      if (left < edge.left - SLACK || right > edge.right + SLACK) return true;
      if (overflowY === 'auto') return false;
      if (own.top < edge.top - SLACK || own.bottom > edge.bottom + SLACK) return true;
      // A badge hangs over its button's corner on purpose.
      if (position === 'absolute') return false;
    }
    return false;
  }

  function checkWords(node) {
    for (const { 0: word, index } of withoutAddresses(node.data).matchAll(/₹?[\d,.]*\d|[\p{L}\p{M}]+/gu)) {
      const pieces = [...rangeOf(node, index, index + word.length).getClientRects()];
      const split = pieces.some(({ top }) => Math.abs(top - pieces[0].top) > pieces[0].height / 2);
      if (split) note('word split', word);
    }
  }

  function checkText(node) {
    const element = node.parentElement;
    const text = element.textContent;
    const clips = getComputedStyle(element).overflowX !== 'visible';
    const cut = element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 8;
    if (MARKERS.test(text)) note('missing text', text);
    if (clips && cut && (ownWords.split('\n').includes(text) || text.startsWith('₹')))
      note('cut short', text);
    if (spillsOut(node)) note('spills out', text);
    checkWords(node);
  }

  function checkControl(control) {
    const name = control.ariaLabel ?? withoutIcons((control.labels?.[0] ?? control).textContent);
    const scrolls = getComputedStyle(control).overflow.includes('auto');
    if (control.tagName === 'DIV' && !control.role && !scrolls) note('no role', name);
    if (!name) note('no name', control.outerHTML);
    if (MARKERS.test(name)) note('missing text', name);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (withoutIcons(node.data) && node.parentElement.checkVisibility()) checkText(node);
  }
  for (const control of root.querySelectorAll(CONTROLS)) {
    if (control.checkVisibility() && !control.closest('[aria-hidden=true]')) checkControl(control);
  }
  return [...faults];
}
