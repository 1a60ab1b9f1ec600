import { useMemo, useRef, useState } from 'react';
import { useAppDispatch } from '../../state/hooks';
import type { Undo } from '../../state/types';

const MAX_UNDO_DEPTH = 500;

export interface UndoStack {
  /** Null is accepted for an action that changed nothing. */
  push(undo: Undo | null): void;
  undoLast(): void;
  clear(): void;
}

/** `undoStack` is a stable reference. */
export function useUndoStack(): { undoStack: UndoStack; canUndo: boolean } {
  const dispatch = useAppDispatch();
  const undos = useRef<Undo[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const undoStack = useMemo(
    (): UndoStack => ({
      push(undo) {
        if (!undo) return;
        const depth = undos.current.push(undo);
        if (depth === 1) setCanUndo(true);
        if (depth > MAX_UNDO_DEPTH) undos.current.shift();
      },
      undoLast() {
        const undo = undos.current.pop();
        if (undo) dispatch(undo);
        setCanUndo(undos.current.length > 0);
      },
      clear() {
        undos.current = [];
        setCanUndo(false);
      },
    }),
    [dispatch],
  );
  return { undoStack, canUndo };
}
