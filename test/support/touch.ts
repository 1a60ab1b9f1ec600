import type { CDPSession } from '@playwright/test';

interface TouchPoint {
  x: number;
  y: number;
  id?: number;
}

export async function sendTouch(
  cdp: CDPSession,
  type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
  touchPoints: TouchPoint[] = [],
): Promise<void> {
  await cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** One finger that lands on the first point, slides through the others and lifts. */
export async function sendStroke(cdp: CDPSession, start: TouchPoint, ...moves: TouchPoint[]): Promise<void> {
  await sendTouch(cdp, 'touchStart', [start]);
  for (const point of moves) await sendTouch(cdp, 'touchMove', [point]);
  await sendTouch(cdp, 'touchEnd');
}
