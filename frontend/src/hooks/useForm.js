import { faultOf, parse } from '@haatbaat/domain/fields.js';
import { getIn, setIn, useFormik } from 'formik';
import { useEffect } from 'react';
import { useT } from '../i18n/language.js';
import { useAction } from './useAction.js';
import { useLatest } from './useLatest.js';

function faultsIn(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.reverse().map((one) => [one.path, faultOf(one)]));
  }
}

/**
 * A form on a domain schema. Spread `field(name)` on an input. `onSubmit` gets clean values, and
 * what it throws becomes `error`. With a `draft` from useDraft, typing survives a restart.
 */
export function useForm({ schema, initialValues, onSubmit, draft, submitWhenValid = false }) {
  const t = useT();
  const formik = useFormik({
    initialValues: { ...initialValues, ...draft?.value },
    validate: (values) => faultsIn(schema, values),
    async onSubmit(values) {
      await onSubmit(parse(schema, values), values);
      await draft?.clear();
    },
  });
  const submission = useAction(formik.submitForm);
  const latest = useLatest(formik.values);
  const hasFaults = Object.keys(formik.errors).length > 0;

  // For a code or a PIN: the last digit is as good as a tap on the button.
  const submit = useLatest(submission.run);
  useEffect(() => {
    if (submitWhenValid && schema.isValidSync(formik.values)) submit.current();
  }, [submitWhenValid, schema, formik.values, submit]);

  function set(changes) {
    latest.current = Object.entries(changes).reduce(
      (values, change) => setIn(values, ...change),
      latest.current,
    );
    formik.setValues(latest.current, hasFaults);
    draft?.save(latest.current);
    submission.clearError();
  }

  return {
    values: formik.values,
    set,
    field: (name) => ({
      value: getIn(formik.values, name),
      onChange: (value) => set({ [name]: value }),
      error: formik.errors[name] && t.error(formik.errors[name]),
    }),
    hasFaults,
    reset() {
      formik.resetForm({ values: initialValues });
      submission.clearError();
    },
    submit: () => submission.run(),
    busy: submission.busy,
    error: submission.error,
    /** `error`, or else a pointer to faulty fields that may be out of sight. */
    problem: submission.error ?? (hasFaults && { code: 'form/faults' }),
  };
}
