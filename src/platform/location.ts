export interface Position {
  latitude: number;
  longitude: number;
  accuracyMeters: number | null;
}

/** `unavailable` covers a timeout and location services that are turned off. */
export type PositionResult =
  { status: 'located'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export interface PositionOptions {
  /** False suppresses the system's dialogs, for the permission and for location services. */
  mayPrompt?: boolean;
}

/** Requests the permission if necessary; `timeoutMs` starts after that. Never rejects. */
export type GetPosition = (timeoutMs: number, options?: PositionOptions) => Promise<PositionResult>;
