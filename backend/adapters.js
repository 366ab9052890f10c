// Export your own `sms`, `notifier`, `payments` and `mediaStore` from here. See docs/adapters.md.
export {};
