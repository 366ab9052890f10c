// What a crash report may hold. It is built from a list of safe parts, so nothing new slips in.

const CODE = /^[a-z-]+\/[a-z-]+$/;
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

/** Libraries quote their input in messages. Only our codes and the engine's own words are kept. */
function safeMessage({ type, value = '' }) {
  if (CODE.test(value)) return value;
  if (!ENGINE_ERRORS.includes(type)) return '';
  return value.replace(/["'`][^]*["'`]|:[^]*|\d+|[^ -~]+/g, '…');
}

const safeFrame = ({ filename, abs_path, function: name, lineno, colno, in_app, platform }) => ({
  filename,
  abs_path,
  function: name,
  lineno,
  colno,
  in_app,
  platform,
});

export function scrubCrashReport(event) {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  const values = (event.exception?.values ?? []).map((error) => ({
    type: error.type,
    value: safeMessage(error),
    mechanism: error.mechanism && { type: error.mechanism.type, handled: error.mechanism.handled },
    stacktrace: { frames: error.stacktrace?.frames?.map(safeFrame) },
  }));
  const contexts = { os, device: { model: device?.model, memory_size: device?.memory_size } };
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
    exception: { values },
  };
}
