/** A route whose work is `service(context, uid, input)`. */
export const route = (access, input, service, limit) => ({
  access,
  input,
  limit,
  run: (context, { uid }, values) => service(context, uid, values),
});
