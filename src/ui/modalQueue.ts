/**
 * Presents modals one at a time, each `dismissalMs` after the previous one was released.
 * The returned function queues `present`, and returns the function that releases or withdraws it.
 */
export function createModalQueue(dismissalMs: number): (present: () => void) => () => void {
  const waitingModals = new Set<() => void>();
  let isBusy = false;

  function presentNext(): void {
    const [present] = waitingModals;
    isBusy = present !== undefined;
    if (!present) return;
    waitingModals.delete(present);
    present();
  }

  return (present) => {
    waitingModals.add(present);
    if (!isBusy) presentNext();
    return () => {
      const wasWaiting = waitingModals.delete(present);
      if (!wasWaiting) setTimeout(presentNext, dismissalMs);
    };
  };
}
