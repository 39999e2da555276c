import type { CompletionBlocker } from './completion';
import { parseNumberInput } from './numbers';

/** In volts, on the tracker's ignition wire. */
export const IGNITION_READING_LIMITS = {
  keyOffVolts: { min: 0, max: 1 },
  keyOnVolts: { min: 10, max: 30 },
};

export type IgnitionReadingName = keyof typeof IGNITION_READING_LIMITS;

/** Returns null when `text` is not a voltage within the limits of `name`. */
export function parseIgnitionVolts(name: IgnitionReadingName, text: string): number | null {
  const { min, max } = IGNITION_READING_LIMITS[name];
  const volts = parseNumberInput(text);
  return volts !== null && volts >= min && volts <= max ? volts : null;
}

/** The firmware counts too, because a run reads it. */
export function isDeferrableBlocker({ code }: CompletionBlocker): boolean {
  return code.startsWith('diagnostics_') || code === 'firmware_too_old';
}
