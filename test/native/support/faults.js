// What a browser lets pass, but a phone crashes on or draws wrongly.
import { StyleSheet } from 'react-native';

const STATES = ['busy', 'checked', 'disabled', 'expanded', 'selected'];
const HOLDS_TEXT = ['Text', 'TextInput'];
const CSS_LENGTH = /^-?[\d.]+(px|r?em|v[hw])$|^(calc|min|max)\(/;

function* faultsOfProps({ style, accessibilityState, ...props }) {
  // Android reads each state with getBoolean, which throws on null, a number or a text.
  for (const name of STATES) {
    for (const value of [accessibilityState?.[name], props[`aria-${name}`] ?? undefined])
      if (![true, false, undefined].includes(value)) yield `${name} is ${JSON.stringify(value)}`;
  }
  for (const [name, value] of Object.entries(StyleSheet.flatten(style) ?? {}))
    if (CSS_LENGTH.test(value) || /^(NaN|-?Infinity)%?$|^(undefined|null)%$/.test(value))
      yield `the style ${name} is ${value}`;
}

/** Takes a rendered tree as JSON. */
export function faultsIn(node, parent = 'the root') {
  if (!node) return [];
  if (Array.isArray(node)) return node.flatMap((child) => faultsIn(child, parent));
  if (typeof node === 'string') {
    if (/\[missing "|\bundefined\b|\bNaN\b/.test(node)) return [`"${node}" is shown`];
    return HOLDS_TEXT.includes(parent) ? [] : [`"${node}" is bare in ${parent}`];
  }
  const name = [node.type, node.props.accessibilityLabel].filter(Boolean).join(' ');
  return [
    ...Array.from(faultsOfProps(node.props), (fault) => `${name}: ${fault}`),
    ...faultsIn(node.children, node.type),
  ];
}
