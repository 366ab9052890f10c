import { useState } from 'react';

/** `[dialog, open, close]`: draw `dialog`, and `open(Dialog, props)` fills it. The dialog also gets `onClose`. */
export function useDialog() {
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  return [dialog, (Dialog, props) => setDialog(<Dialog {...props} onClose={close} />), close];
}
