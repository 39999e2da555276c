import type { SyncContext } from '../context';

/** Exports outlive the share sheet, because the receiving app can read them at any later time. */
export function getExportDirectory({ mediaDirectory }: SyncContext): string {
  return `${mediaDirectory}/exports`;
}
