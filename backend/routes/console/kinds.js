// The kinds of console route. routes/console.js puts the role check on every one.
import { text } from '@haatbaat/domain/fields.js';
import { object } from 'yup';

/** Only reads: `run(context, input, caller)`. */
export const lookup = (input, run) => ({ input, run });

/**
 * Changes something, and so has an audit entry: `describe(input, result)` gives its `subject`, `note`
 * and `memberId`, and `refused` for a result that changed nothing. It is first called with no result.
 */
export const action = (input, run, describe = () => ({})) => ({ input, run, describe });

export const previewStep = (rows, preview) =>
  lookup(object({ rows }), (context, input) => preview(context, input.rows));

const describeCounts = ({ added, changed, unchanged }) => ({ note: `+${added} ±${changed} =${unchanged}` });

/** One step of an import. `source` is the file's name, or what was typed by hand. */
export const importStep = (rows, publish, describe = describeCounts) =>
  action(
    object({ rows, source: text({ max: 400 }) }),
    (context, input) => publish(context, input.rows),
    ({ source }, counts) => ({ subject: source, ...(counts && describe(counts)) }),
  );
