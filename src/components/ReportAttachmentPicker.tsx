import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { joinDetails } from '@/i18n/format';
import {
  ATTACHMENT_GROUPS,
  type AttachmentGroup,
  type ShareableAttachment,
} from '@/services/reports/shareableAttachments';
import { spacing } from '@/theme';

import { Divider } from './Divider';
import { Column } from './Layout';
import { ReportAttachmentRow } from './ReportAttachmentRow';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

// Leaves room for the sheet's title and buttons.
const RESERVED_HEIGHT = 350;

interface ReportAttachmentPickerProps {
  attachments: ShareableAttachment[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function ReportAttachmentPicker({
  attachments,
  ...selection
}: ReportAttachmentPickerProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Column gap="none">
      <Divider />
      <ScrollView
        nestedScrollEnabled
        style={{ maxHeight: height - RESERVED_HEIGHT }}
        contentContainerStyle={styles.content}
      >
        <Text color="muted">{t('reports.sheet.message')}</Text>
        {ATTACHMENT_GROUPS.map((group) => (
          <AttachmentSection
            key={group}
            group={group}
            attachments={attachments.filter((attachment) => attachment.group === group)}
            {...selection}
          />
        ))}
      </ScrollView>
      <Divider />
    </Column>
  );
}

function AttachmentSection({
  group,
  attachments,
  selectedIds,
  onChange,
}: ReportAttachmentPickerProps & { group: AttachmentGroup }): ReactElement | null {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;

  function setSelected(ids: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    onChange(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  const groupIds = attachments.map(({ id }) => id);
  const isGroupSelected = groupIds.every((id) => selectedIds.includes(id));
  const title = t(`reports.sheet.groups.${group}`);
  const actionLabel = t(isGroupSelected ? 'reports.sheet.selectNone' : 'reports.sheet.selectAll');
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: actionLabel,
          accessibilityLabel: joinDetails(title, actionLabel),
          onPress: () => setSelected(groupIds, !isGroupSelected),
        }}
      />
      <Column gap="sm">
        {group === 'internalPhotos' && (
          <Text variant="caption" color="muted">
            {t('reports.sheet.internalWarning')}
          </Text>
        )}
        {attachments.map((attachment) => (
          <ReportAttachmentRow
            key={attachment.id}
            attachment={attachment}
            isSelected={selectedIds.includes(attachment.id)}
            onChange={(isSelected) => setSelected([attachment.id], isSelected)}
          />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingVertical: spacing.md } });
