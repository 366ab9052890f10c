// esbuild rewrites `{ ...a, b }` with this function, which came only in Gecko 50.
Object.getOwnPropertyDescriptors ??= (source) => {
  const descriptors = {};
  Object.getOwnPropertyNames(source).forEach((name) => {
    descriptors[name] = Object.getOwnPropertyDescriptor(source, name);
  });
  return descriptors;
};
