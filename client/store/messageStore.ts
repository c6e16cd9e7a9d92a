import { createStore } from "zustand/vanilla";

interface Question {
  title: string;
  message: string;
  /** Without it, the dialog only informs. */
  confirm?: string;
  cancel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer(isConfirmed: boolean): void;
}

interface MessageState {
  toast?: { text: string; serial: number };
  question?: OpenQuestion;
}

/** The one toast and the one dialog that the app can show. */
export function createMessageStore() {
  const store = createStore<MessageState>(() => ({}));
  let serial = 0;

  return {
    ...store,
    toast: (text: string) => store.setState({ toast: { text, serial: ++serial } }),
    hideToast: () => store.setState({ toast: undefined }),
    ask: (question: Question) =>
      new Promise<boolean>((resolve) => {
        store.getState().question?.answer(false);
        const answer = (isConfirmed: boolean) => {
          store.setState({ question: undefined });
          resolve(isConfirmed);
        };
        store.setState({ question: { ...question, answer } });
      }),
  };
}
