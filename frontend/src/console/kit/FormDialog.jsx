import { useEffect, useRef, useState } from 'react';
import { ErrorNotice, Notice, Text } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../i18n/language.js';
import { useLeaveWarning } from '../hooks/useLeaveWarning.js';
import { Action } from './Action.jsx';
import { Dialog } from './Dialog.jsx';

/** A useForm form in a Dialog. Enter submits it, and what was typed is not dropped without a question. */
export function FormDialog({ form, submit, onClose, children, ...dialog }) {
  const t = useT();
  const [firstValues] = useState(form.values);
  const [asking, setAsking] = useState(false);
  const changed = form.values !== firstValues;
  useLeaveWarning(changed);
  const close = () => (changed ? setAsking(true) : onClose());

  // A fault may be below the fold.
  const fields = useRef();
  useEffect(() => {
    if (form.hasFaults && !form.busy) fields.current.querySelector('[aria-invalid=true]')?.focus();
  }, [form.hasFaults, form.busy]);

  function onSubmit(event) {
    event.preventDefault();
    setAsking(false);
    form.submit();
  }

  const question = {
    notice: <Notice tone="warn" text={t('console.unsaved')} />,
    buttons: (
      <>
        <Action label={t('console.keepEditing')} onPress={() => setAsking(false)} />
        <Action kind="danger" label={t('common.discard')} onPress={onClose} />
      </>
    ),
  };
  const usual = {
    notice: <ErrorNotice error={form.problem} />,
    buttons: (
      <>
        <Action label={t('common.notNow')} onPress={close} />
        <Action kind="primary" label={t('common.save')} {...submit} busy={form.busy} onPress={form.submit} />
      </>
    ),
  };
  return (
    <Dialog onClose={close} {...dialog} {...(asking ? question : usual)}>
      <form ref={fields} noValidate onSubmit={onSubmit} style={{ display: 'contents' }}>
        {children}
        <input type="submit" hidden />
      </form>
    </Dialog>
  );
}

/** Asks before `onConfirm`, and stays open to show its error. `submit` is the button's props. */
export function ConfirmDialog({ title, message, submit, onConfirm, onClose }) {
  const t = useT();
  const action = useAction(() => onConfirm().then(onClose));
  const buttons = (
    <>
      <Action label={t('common.notNow')} onPress={onClose} />
      <Action kind="danger" {...submit} busy={action.busy} onPress={action.run} />
    </>
  );
  return (
    <Dialog title={title} notice={<ErrorNotice error={action.error} />} buttons={buttons} onClose={onClose}>
      <Text color="body">{message}</Text>
    </Dialog>
  );
}
