import { MINUTE_MS, SECOND_MS } from '@staulotse/core/duration';
import { onlineManager } from '@tanstack/react-query';
import { combineSubscriptions, subscribeToForeground, subscribeToReconnect } from './lifecycle';
import type { Unsubscribe } from './services/common';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** A task throws this to run again after `delayMs` instead of the backoff delay. */
export class RetryAfterError extends Error {
  constructor(readonly delayMs: number) {
    super(`The task must run again after ${delayMs} ms`);
  }
}

interface RetryingTask {
  /** Runs the task now, or once more after the current run. Does nothing while offline. */
  requestRun(): void;
  /** Runs the task now, on each reconnect and on each return to the foreground. */
  start(): Unsubscribe;
}

/** Runs `runTask` never concurrently, and again with exponential backoff while it rejects. */
export function createRetryingTask(runTask: () => Promise<void>): RetryingTask {
  let isStarted = false;
  let isRunning = false;
  let isRunRequested = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runOnce(): Promise<void> {
    clearTimeout(retryTimer);
    isRunRequested = false;
    isRunning = true;
    try {
      await runTask();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch (error) {
      const delayMs = error instanceof RetryAfterError ? error.delayMs : retryDelayMs;
      if (isStarted) retryTimer = setTimeout(requestRun, delayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    isRunning = false;
    if (isRunRequested) requestRun();
  }

  function requestRun(): void {
    isRunRequested = true;
    if (isStarted && !isRunning && onlineManager.isOnline()) void runOnce();
  }

  return {
    requestRun,
    start() {
      isStarted = true;
      requestRun();
      return combineSubscriptions(
        subscribeToReconnect(requestRun),
        subscribeToForeground(requestRun),
        () => {
          isStarted = false;
          clearTimeout(retryTimer);
        },
      );
    },
  };
}
