import { memo, type ReactElement, type ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Column, Row } from './Layout';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export interface FieldProps {
  label?: string;
  /** A link at the end of the label's line. */
  action?: TextButtonProps;
  error?: string;
  /** A problem that does not prevent saving. */
  warning?: string;
  hint?: string;
}

const FieldLabel = memo(function FieldLabel({
  label,
  action,
}: Pick<FieldProps, 'label' | 'action'>): ReactElement {
  return (
    <Row>
      <Column fill>
        <Text variant="label" color="muted">
          {label}
        </Text>
      </Column>
      {action && <TextButton {...action} />}
    </Row>
  );
});

/** The label and messages around any input. */
export function Field({
  label,
  action,
  error,
  warning,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const problem = error ?? warning;
  const problemColor = error ? 'danger' : 'accent';
  return (
    <Column gap="xs">
      {label !== undefined && <FieldLabel label={label} action={action} />}
      {children}
      {problem !== undefined && (
        <Row role="alert" aria-live="polite" align="flex-start" gap="sm">
          <LineIcon
            name="circle-exclamation"
            size={13}
            color={problemColor}
            textVariant="caption"
          />
          <Column fill>
            <Text variant="caption" color={problemColor}>
              {problem}
            </Text>
          </Column>
        </Row>
      )}
      {problem === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
