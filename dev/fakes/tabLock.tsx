import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { ReactElement } from 'react';
import { create } from 'zustand';

const LOCK_NAME = 'firstfix-database';

const useIsLockedByOtherTab = create(() => false);

/** Waits until no other tab has the app open, because only one can open the SQLite files. */
export async function acquireTabLock(): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  useIsLockedByOtherTab.setState(held.some((lock) => lock.name === LOCK_NAME));
  await new Promise<void>((resolve) => {
    // The callback's promise never settles, so the lock is held until the tab closes.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve()));
  });
}

export function TabLockNotice(): ReactElement | null {
  if (!useIsLockedByOtherTab()) return null;
  return (
    <Column fill align="center" justify="center" gap="xs">
      <Text variant="cardTitle">FirstFix is open in another tab</Text>
      <Text color="muted">Close that tab to continue here.</Text>
    </Column>
  );
}
