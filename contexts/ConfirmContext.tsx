// The one question on screen. `OverlayHost` draws it.
import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The ways to say yes, of which the first is preselected. */
  choices?: readonly QuestionChoice[];
}

export interface QuestionChoice {
  label: string;
  /** What choosing it brings about, and what it takes away. Both show while it is selected. */
  note?: string;
  warning?: string;
  /** Called when the person confirms with this one selected. */
  onChosen(): void;
}

export interface OpenQuestion extends Question {
  answer: (yes: boolean) => void;
}

export type AskToConfirm = (question: Question, signal?: AbortSignal) => Promise<boolean>;

const AskContext = createContext<AskToConfirm | null>(null);
const OpenContext = createContext<OpenQuestion | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const last = useRef<OpenQuestion | null>(null);
  const ask = useCallback<AskToConfirm>(
    (question, signal) =>
      new Promise((resolve) => {
        last.current?.answer(false);
        const asked: OpenQuestion = {
          ...question,
          answer: (yes) => {
            setOpen((shown) => (shown === asked ? null : shown));
            resolve(yes);
          },
        };
        signal?.addEventListener('abort', () => asked.answer(false));
        last.current = asked;
        setOpen(asked);
      }),
    [],
  );
  return (
    <AskContext value={ask}>
      <OpenContext value={open}>{children}</OpenContext>
    </AskContext>
  );
}

/** `await confirm(question)`. A question that another replaces, or whose signal aborts, is answered no. */
export function useConfirm(): AskToConfirm {
  const ask = useContext(AskContext);
  if (!ask) throw new Error('useConfirm needs a ConfirmProvider');
  return ask;
}

export function useOpenQuestion(): OpenQuestion | null {
  return useContext(OpenContext);
}
