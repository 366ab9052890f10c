/**
 * The deployer's own `sms`, `notifier`, `payments` and `mediaStore` go here.
 * docs/deploying.md has a worked example of each.
 */
export const adapters = {};
