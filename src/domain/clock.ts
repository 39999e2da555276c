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

/** Returns the value to add to the phone's time to get the server's. */
export function getClockOffsetMs(serverTime: string, phoneTime: Date): number {
  return Date.parse(serverTime) - phoneTime.getTime();
}
