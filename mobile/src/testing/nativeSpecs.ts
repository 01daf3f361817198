// What a native view really accepts on this platform, read from its library's own declaration.
import { readFileSync } from 'node:fs';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { createElement, useImperativeHandle } from 'react';
import { Platform } from 'react-native';

/** Every native view has these. `zIndex` comes with them, though only as a style in React Native's types. */
const VIEW_PROPS = ['children', 'style', 'accessibilityLabel', 'zIndex'];

export function fromCodegenSpec(file) {
  const [{ components }] = Object.values(new TypeScriptParser().parseFile(file).modules);
  const [{ props, events, excludedPlatforms = [] }] = Object.values(components);
  if (excludedPlatforms.some((name) => name.toLowerCase() === Platform.OS))
    throw new Error(`${file} is not for ${Platform.OS}`);
  return [...props, ...events].map(({ name }) => name);
}

/** For an iOS view that predates codegen. */
export function fromViewManager(file) {
  return [...readFileSync(file, 'utf8').matchAll(/VIEW_PROPERTY\((\w+)/g)].map(([, name]) => name);
}

/** A stand-in that throws on a prop which the real view would drop. `renamed` is what the library's wrapper maps. */
export function strictView(testID, nativeProps, { renamed = {}, methods = {} } = {}) {
  const accepted = new Set([...VIEW_PROPS, ...nativeProps]);
  return function StrictView({ ref, ...props }) {
    useImperativeHandle(ref, () => methods);
    for (const [name, value] of Object.entries(props)) {
      if (value !== undefined && !accepted.has(renamed[name] ?? name))
        throw new Error(`On ${Platform.OS}, the native ${testID} has no prop ${name}`);
    }
    return createElement(testID, { ...props, testID });
  };
}
