import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ScannerModal } from '@/components/scanner/ScannerModal';

interface ScanLabelButtonProps {
  variant?: 'primary' | 'secondary';
  onScanned: (imei: string) => void;
}

/** Takes one share of a Row. */
export function ScanLabelButton({ variant, onScanned }: ScanLabelButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <Button
        flex={1}
        variant={variant}
        icon="barcode"
        label={t('devices.add.scan')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScannerModal kind="imei" onScanned={onScanned} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
}
