import { create } from 'zustand';
import { i18n } from '../../i18n/i18n';

interface Wording {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Question extends Wording {
  needsReason: boolean;
  /** Null cancels. */
  answer: (reason: string | null) => void;
}

export const useQuestion = create<{ question?: Question }>(() => ({}));

function ask(wording: Wording, needsReason: boolean): Promise<string | null> {
  useQuestion.getState().question?.answer(null);
  return new Promise(resolve => {
    function answer(reason: string | null): void {
      useQuestion.setState({ question: undefined });
      resolve(reason);
    }
    useQuestion.setState({ question: { ...wording, needsReason, answer } });
  });
}

export async function confirm(wording: Wording): Promise<boolean> {
  return (await ask(wording, false)) !== null;
}

/** Resolves to null when cancelled. */
export function askReason(wording: Wording): Promise<string | null> {
  return ask(wording, true);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    danger: true,
  });
}
