import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useState } from 'react';

// About one card beyond each edge, because each keystroke can replace every mounted card.
const DRAW_DISTANCE = 150;
// A new first item must appear at the top instead of above the visible area.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** A list of cards below a SearchField. Unlike a bare FlashList, it is safe in a background render. */
export function SearchResultList<Item>(props: FlashListProps<Item>): ReactElement {
  // FlashList mutates its layout while it renders new data, and throws if React discards that
  // render. An update from a layout effect is synchronous, and so is never discarded.
  const [committedProps, setCommittedProps] = useState(props);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setCommittedProps(props), [props]);
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...committedProps}
    />
  );
}
