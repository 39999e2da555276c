import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { splitAtMatch } from '@/domain/searchMatch';
import type { TextVariant } from '@/theme';

interface HighlightedTextProps {
  text: string;
  searchKey: string;
  /** The variant of the matching part. */
  variant: TextVariant;
}

/** Must be nested in a Text. */
export function HighlightedText({ text, searchKey, variant }: HighlightedTextProps): ReactElement {
  const { before, match, after } = splitAtMatch(text, searchKey);
  return (
    <>
      {before}
      <Text variant={variant} color="accent">
        {match}
      </Text>
      {after}
    </>
  );
}
