import { useDeferredValue } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";

import { QuestionDialog } from "./QuestionDialog";
import { Toast } from "./Toast";

export function Messages() {
  const { messages } = useRuntime();
  const { question, toast: latestToast } = useStore(messages);
  // The screen that a toast speaks of is drawn first.
  const toast = useDeferredValue(latestToast);
  return (
    <>
      {question && <QuestionDialog {...question} />}
      {toast && <Toast key={toast.serial} text={toast.text} onDone={messages.hideToast} />}
    </>
  );
}
