import { expect, test } from 'vitest';
import { scrubCrashReport } from './crashReport.js';

test('a report keeps where it broke, and no number, address or message text', () => {
  const frames = [
    { filename: 'app:///index.bundle', function: 'send', lineno: 7, vars: { text: 'sell at noon' } },
  ];
  const report = scrubCrashReport({
    release: '0.1.0',
    user: { id: '9876543210' },
    request: { url: 'https://app.example/?phone=9876543210' },
    breadcrumbs: [{ message: 'Near Shiv temple' }],
    extra: { draft: 'sell at noon' },
    contexts: { device: { model: 'A10', name: 'Phone of Ramesh' } },
    exception: {
      values: [
        { type: 'SyntaxError', value: 'sell at noon is not valid JSON', stacktrace: { frames } },
        {
          type: 'TypeError',
          value: "Cannot create property 'x' on string 'Near Shiv temple' 9876543210 नमस्ते",
        },
        { type: 'AppError', value: 'stock/short' },
      ],
    },
  });
  expect(JSON.stringify(report)).not.toMatch(/98765|Shiv|noon|Ramesh|नमस्ते/);
  expect(report.exception.values).toMatchObject([
    { type: 'SyntaxError', stacktrace: { frames: [{ function: 'send', lineno: 7 }] } },
    { value: expect.stringContaining('Cannot create property') },
    { value: 'stock/short' },
  ]);
});
