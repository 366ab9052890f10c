import { gzipSync } from 'node:zlib';
import { parse } from 'acorn';
import { describe, expect, test } from 'vitest';
import { buildLiteAssets } from '../../../scripts/buildLiteAssets.js';

// Every global and method that the scripts may use. Add one only if Firefox 48 has it.
const IN_GECKO_48 = `
  Array Blob Boolean Date Error Float64Array Int32Array JSON Map Math Number Object Promise Proxy String
  TextDecoder TextEncoder TypeError Uint16Array Uint8Array XMLHttpRequest arguments clearTimeout crypto
  document localStorage navigator require self setTimeout window

  Array.from Date.now JSON.parse JSON.stringify Math.abs Math.floor Math.min Number.isFinite
  Object.assign Object.create Object.defineProperties Object.defineProperty Object.getOwnPropertyDescriptor
  Object.getOwnPropertyNames Object.getOwnPropertySymbols Object.getPrototypeOf Object.keys
  Object.prototype Promise.all Promise.resolve

  .addEventListener .appendChild .apply .bind .call .catch .charCodeAt .concat .createElement .decode
  .encode .every .filter .focus .forEach .getAttribute .getElementById .getItem .getRandomValues .has
  .includes .indexOf .isEqualNode .join .map .next .padStart .preventDefault .push .reduce .replace
  .scrollTo .send .sendBeacon .set .setItem .setRequestHeader .slice .some .sort .split .startsWith .subarray .test
  .then .throw .toString .trim
`.split(/\s+/);

const NAMESPACES = /^(Array|Date|JSON|Map|Math|Number|Object|Promise|String|Uint8Array)$/;

const nodesIn = (node) =>
  node && typeof node === 'object' ? [node, ...Object.values(node).flatMap(nodesIn)] : [];

/** What a minified script takes from the browser. Its own variables have one or two letters. */
function apisIn(nodes) {
  const ofType = (type) => nodes.filter((node) => node.type === type && !node.computed);
  const members = ofType('MemberExpression');
  const keys = ofType('Property').map(({ key }) => key);
  const names = new Set([...keys, ...members.map(({ property }) => property)]);
  const assigned = ofType('AssignmentExpression').map(({ left }) => left.property);
  const own = new Set([...keys, ...assigned].map((key) => key?.name));
  const called = new Set(ofType('CallExpression').map(({ callee }) => callee));
  const isStatic = ({ object }) => NAMESPACES.test(object.name);
  const fullName = ({ object, property }) => `${object.name}.${property.name}`;
  const shimmed = members.filter((member) => assigned.includes(member.property)).map(fullName);
  return [
    ...ofType('Identifier')
      .filter((node) => !names.has(node) && node.name.length > 2)
      .map(({ name }) => name),
    ...members
      .filter(isStatic)
      .map(fullName)
      .filter((name) => !shimmed.includes(name)),
    ...members
      .filter((member) => called.has(member) && !isStatic(member) && !own.has(member.property.name))
      .map(({ property }) => `.${property.name}`),
  ];
}

/** The parts of ES2015 that Gecko 48 refuses or gets wrong. */
const isBrokenSyntax = ({ type, left, argument }) =>
  (['ForOfStatement', 'ForInStatement'].includes(type) && ['let', 'const'].includes(left.kind)) ||
  (type === 'RestElement' && argument.type !== 'Identifier');

function tooNewIn(script) {
  const nodes = nodesIn(parse(script, { ecmaVersion: 2015 }));
  const apis = apisIn(nodes).filter((name) => !IN_GECKO_48.includes(name));
  return [...new Set([...nodes.filter(isBrokenSyntax).map(({ type }) => type), ...apis])];
}

const assets = await buildLiteAssets();

test.each(['gate', 'script'])('the %s uses nothing newer than Gecko 48', (name) => {
  expect(tooNewIn(assets[name])).toEqual([]);
});

test('the chat script is at most 20 KB gzipped', () => {
  expect(gzipSync(assets.script).length).toBeLessThanOrEqual(20_000);
});

describe('the check', () => {
  test.each([
    ['Object.entries(a)', 'Object.entries'],
    ['a.at(-1)', '.at'],
    ['a.then(b).finally(c)', '.finally'],
    ['BigInt(a)', 'BigInt'],
    ['for (const a of b);', 'ForOfStatement'],
  ])('finds %s', (code, found) => expect(tooNewIn(code)).toEqual([found]));

  test.each(['async () => {}', 'a?.b', 'a ** 2'])('cannot parse %s', (code) => {
    expect(() => tooNewIn(code)).toThrow(SyntaxError);
  });
});
