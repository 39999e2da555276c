import type { ReactElement, ReactNode } from 'react';

import { Row } from './Layout';

/** Buttons that have `flex`, side by side. With large text they wrap, so that no word is split. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="stretch" gap="sm" wrap>
      {children}
    </Row>
  );
}
