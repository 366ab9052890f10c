// A page is a list of blocks, each drawn by the template of its name in views/.
// An entry is `{ label, value?, details?, badge? }`, and a link also has `{ href, key?, language?, isMain? }`.

/** Links on the keys 1 to 8, in order. */
export const menu = (entries) => ({
  view: 'menu',
  entries: entries.filter(Boolean).map((entry, index) => ({ key: index + 1, ...entry })),
});

/** A page's one link outside its list, on the # key. */
export const shortcut = (entry) => menu([{ ...entry, key: '#' }]);

export const rows = (entries) => ({ view: 'rows', entries: entries.filter(Boolean) });

/** `tone` is any of `good`, `warn`, `strong` and `quiet`. */
export const paragraph = (text, tone) => text && { view: 'paragraph', text, tone };

/** A field is `{ name, label, value?, hint?, maxLength?, numeric?, options?, key? }`. */
export const form = (action, button, fields = [], hidden = {}) => ({
  view: 'form',
  method: 'post',
  action,
  button,
  fields,
  hidden,
});

/** A form that cancels or removes something. */
export const redForm = (...parts) => ({ ...form(...parts), isRed: true });

/** A form that only leads to another address. */
export const lookup = (...parts) => ({ ...form(...parts), method: 'get' });

export const emptyState = (title, hint) => rows([{ label: title, details: [hint] }]);

/** Long enough for a number typed with +91 and spaces. */
export const phoneField = (name, label) => ({ name, label, numeric: true, maxLength: 18 });

/** A text field that stops where its schema does. */
export const textField = (schema, name, label) => ({
  name,
  label,
  maxLength: schema.fields[name].describe().tests.find((test) => test.name === 'max').params.max,
});
