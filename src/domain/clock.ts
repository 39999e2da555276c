export type CancelTimer = () => void;

export interface Clock {
  now: () => Date;
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
}

export const systemClock: Clock = {
  now: () => new Date(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
