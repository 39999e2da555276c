import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { ScannerModal, type ScannerModalProps } from './ScannerModal';

/** Opens the scanner from the end of a TextField. */
export function ScanButton(props: Omit<ScannerModalProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="barcode"
        color="accent"
        accessibilityLabel={t(`devices.scanner.title.${props.kind}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScannerModal {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
