import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal } from 'react-native';

import type { IdentifierKind } from '@/domain/labelScan';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { usePlatform } from '@/hooks/usePlatform';

import { Banner } from '../Banner';
import { ScreenHeader } from '../ScreenHeader';
import { CameraPage } from './CameraPage';
import { CandidatePage } from './CandidatePage';
import { PermissionPage } from './PermissionPage';
import { useLabelScan } from './useLabelScan';

export interface ScannerModalProps {
  kind: IdentifierKind;
  /** Receives a normalised identifier. `onClose` follows. */
  onScanned: (value: string) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function ScannerModal({ kind, onScanned, onClose }: ScannerModalProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const permission = useCameraPermission();
  const scan = useLabelScan(kind, acceptValue);

  useEffect(() => Keyboard.dismiss(), []);

  function acceptValue(value: string): void {
    onScanned(value);
    onClose();
  }

  async function pickImageUri(): Promise<string | null> {
    const result = await photos.pickPhoto();
    return result.status === 'picked' ? result.uri : null;
  }

  function renderPage(): ReactElement {
    const header = <ScreenHeader title={t(`devices.scanner.title.${kind}`)} onBack={onClose} />;
    if (scan.candidates.length > 0) {
      return (
        <CandidatePage
          header={header}
          kind={kind}
          candidates={scan.candidates}
          onSelect={acceptValue}
          onRescan={scan.clearCandidates}
        />
      );
    }
    const pageProps = {
      header,
      errorBanner: scan.error && (
        <Banner tone="danger" message={t(`devices.scanner.error.${scan.error}`)} />
      ),
      isRecognizing: scan.isRecognizing,
      onPickPhoto: () => scan.recognizeImage(pickImageUri),
    };
    if (permission.status !== 'granted') {
      return (
        <PermissionPage
          {...pageProps}
          status={permission.status}
          onRequestAccess={permission.requestAccess}
        />
      );
    }
    return (
      <CameraPage
        {...pageProps}
        hint={t(`devices.scanner.hint.${kind}`)}
        onBarcodeScanned={scan.addBarcode}
        onCapture={scan.recognizeImage}
      />
    );
  }

  return (
    <Modal
      onRequestClose={onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
    >
      {renderPage()}
    </Modal>
  );
}
