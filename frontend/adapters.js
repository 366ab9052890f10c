// Export your own `mediaStore` and `notifier` from here. See docs/adapters.md.
export {};
