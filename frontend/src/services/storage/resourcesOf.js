/** Makes the resources of one area's routes, each saved under its action and its input. */
export const resourcesOf = (area, freshFor) => (action, input) => ({
  key: [area, action, ...Object.values(input)].join('/'),
  route: `${area}.${action}`,
  input,
  freshFor,
});
