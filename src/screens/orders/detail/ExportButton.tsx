import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ReportSheet } from '@/components/ReportSheet';

export function ExportButton({ workOrderId }: { workOrderId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        icon="share-nodes"
        label={t('orders.documents.export')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ReportSheet
        workOrderId={workOrderId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
