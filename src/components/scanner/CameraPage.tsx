import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '@/hooks/usePlatform';
import type { ScannerViewHandle } from '@/platform';
import { fixedColors, radii, spacing } from '@/theme';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { Viewfinder } from './Viewfinder';

interface CameraPageProps {
  header: ReactNode;
  errorBanner: ReactNode;
  hint: string;
  isRecognizing: boolean;
  onBarcodeScanned: (data: string) => void;
  onCapture: (captureImage: ScannerViewHandle['captureImage']) => void;
  onPickPhoto: () => void;
}

export function CameraPage({
  header,
  errorBanner,
  hint,
  isRecognizing,
  onBarcodeScanned,
  onCapture,
  onPickPhoto,
}: CameraPageProps): ReactElement {
  const { t } = useTranslation();
  const { ScannerView } = usePlatform().scanner;
  const cameraRef = useRef<ScannerViewHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const footer = (
    <>
      {errorBanner}
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          icon="images"
          label={t('devices.scanner.gallery')}
          onPress={onPickPhoto}
        />
        <Button
          flex={1}
          icon="camera"
          label={t('devices.scanner.readText')}
          isLoading={isRecognizing}
          onPress={() => cameraRef.current && onCapture(cameraRef.current.captureImage)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen layout="fill" header={header} footer={footer}>
      <View style={styles.preview}>
        <ScannerView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          onBarcodeScanned={onBarcodeScanned}
        />
        <Column fill align="center" justify="space-between" style={styles.overlay}>
          <View style={styles.hint}>
            <Text variant="link" color="onMedia" align="center" maxFontSizeMultiplier={1.4}>
              {hint}
            </Text>
          </View>
          <Viewfinder />
          <IconButton
            icon="bolt"
            color={isTorchOn ? 'onPrimary' : 'onMedia'}
            backgroundColor={isTorchOn ? 'primary' : 'scrim'}
            accessibilityLabel={t(`devices.scanner.${isTorchOn ? 'torchOff' : 'torchOn'}`)}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Column>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  overlay: { padding: spacing.lg, pointerEvents: 'box-none' },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: fixedColors.scrim,
  },
});
