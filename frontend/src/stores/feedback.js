// Toasts and questions, callable from anywhere. FeedbackHost draws them.
import { create } from 'zustand';
import { currentTranslator } from '../i18n/language.js';

export const useFeedback = create(() => ({ toast: null, question: null }));

/** `action` is an optional `{ label, onPress }`. */
export const toast = (text, { tone = 'good', action } = {}) =>
  useFeedback.setState({ toast: { text, tone, action } });

export const toastError = (error) => toast(currentTranslator().error(error), { tone: 'danger' });

/** A sheet of `{ value, label, icon, danger? }` options. Gives the value picked, or null. */
export const choose = ({ title, message, options, cancelLabel }) =>
  new Promise((answer) => {
    useFeedback.getState().question?.answer(null);
    useFeedback.setState({ question: { title, message, options, cancelLabel, answer } });
  });

export async function confirm({ label, icon = 'checkmark', danger = false, ...question }) {
  const cancelLabel = currentTranslator()('common.notNow');
  return (
    (await choose({ cancelLabel, ...question, options: [{ value: true, label, icon, danger }] })) === true
  );
}

export const clearFeedback = () => useFeedback.setState({ toast: null, question: null });
