import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

// About one card beyond each edge, because each keystroke can replace every mounted card.
const DRAW_DISTANCE = 150;

/** A list of cards below a SearchField. */
export function SearchResultList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      // A new first item must appear at the top instead of above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
