// Whatever a member wrote reaches the page as a text node, and never as markup.
import { formatRupees } from '@haatbaat/domain/money.js';

export const byId = (id) => document.getElementById(id);

export function onPress(id, act) {
  byId(id).addEventListener('click', (event) => {
    event.preventDefault();
    act();
  });
}

export function showText(id, text) {
  byId(id).textContent = text;
  byId(id).hidden = !text;
}

export const showProblem = (error) => showText('problem', error ? error.message : '');

function element(tag, properties, children) {
  const node = Object.assign(document.createElement(tag), properties);
  (children || []).filter(Boolean).forEach((child) => node.appendChild(child));
  return node;
}

const line = (tag, textContent, className) =>
  textContent && element(tag, { textContent, className: className || '' });

function drawCard({ kind, id, title, pricePaise }) {
  const textContent = pricePaise ? `${title}, ${formatRupees(pricePaise)}` : title;
  return kind === 'product'
    ? element('a', { textContent, href: `product?id=${id}` })
    : line('div', textContent);
}

function drawContent({ kind, content }, texts) {
  const { text, card, attachment, replyTo, forwarded } = content;
  return [
    forwarded && line('small', texts.forwarded),
    replyTo && replyTo.text && line('small', `“${replyTo.text}”`),
    line('div', kind && `[${kind}]`, 'strong'),
    card && drawCard(card),
    line('div', text),
    attachment && line('small', texts.needsApp),
  ];
}

function drawEntry(entry, { device, texts }) {
  if (entry.note) return line('p', entry.note, 'quiet warn');
  if (entry.status === 'otherDevice') return line('p', texts.otherDevice, 'quiet');
  const body = entry.status === 'open' ? drawContent(entry, texts) : [line('i', texts[entry.status])];
  const className = entry.message.senderId === device.uid ? 'own' : 'theirs';
  return element(
    'p',
    { className },
    [line('small', entry.author, 'strong')].concat(body, line('small', entry.footer)),
  );
}

export function drawEntries(entries, chat) {
  const firstElsewhere = entries.find((entry) => entry.status === 'otherDevice');
  const nodes = entries
    .filter((entry) => entry.status !== 'otherDevice' || entry === firstElsewhere)
    .map((entry) => drawEntry(entry, chat));
  const drawn = element('div', {}, nodes.length > 0 ? nodes : [line('p', chat.texts.noMessages)]);

  // An unchanged list is left alone, so that the focus and a screen reader keep their place.
  const list = byId('messages');
  if (drawn.isEqualNode(list.firstChild)) return;
  list.textContent = '';
  list.appendChild(drawn);
}
