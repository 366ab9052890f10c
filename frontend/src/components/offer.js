import { explainError } from '../services/device/explainError.js';
import { choose } from '../stores/feedback.js';

/** Shows the options that apply in a sheet, and calls the picked one's `run`. */
export async function offer(title, options) {
  const run = await choose({
    title,
    options: options.filter(Boolean).map((option) => ({ ...option, value: option.run })),
  });
  try {
    await run?.();
  } catch (error) {
    await explainError(error);
  }
}
