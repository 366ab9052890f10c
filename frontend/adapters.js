/** The deployer's own `mediaStore` and `notifier` go here. docs/deploying.md has a worked example of each. */
export const adapters = {};
