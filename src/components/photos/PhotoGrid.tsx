import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDetail } from '@/services/orders/orderDetail';
import { spacing } from '@/theme';

import { CaptureButton } from '../CaptureButton';
import { ErrorBanner } from '../ErrorBanner';
import { Column, Row } from '../Layout';
import { CameraAccessSheet } from './CameraAccessSheet';
import { getPhotoCaption } from './photoCaption';
import { PhotoThumbnail } from './PhotoThumbnail';
import { usePhotoCapture } from './usePhotoCapture';

/** Every photo of the order, followed by the buttons that add an extra one. */
export function PhotoGrid({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const capture = usePhotoCapture({
    workOrderId: detail.order.id,
    stepId: null,
    requirementId: null,
    replacedAttachmentId: null,
  });
  return (
    <Column>
      <Row wrap gap="none" style={styles.grid}>
        {detail.photos.map((photo) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoThumbnail photo={photo} caption={getPhotoCaption(detail.steps, photo)} />
          </View>
        ))}
        {!detail.isReadOnly && (
          <>
            <View style={styles.cell}>
              <CaptureButton
                shape="tile"
                icon="camera"
                label={t('guide.photo.add')}
                isLoading={capture.pendingSource === 'camera'}
                onPress={capture.openCamera}
              />
            </View>
            <View style={styles.cell}>
              <CaptureButton
                shape="tile"
                icon="images"
                label={t('guide.photo.gallery')}
                isLoading={capture.pendingSource === 'gallery'}
                onPress={() => capture.addPhotoFrom('gallery')}
              />
            </View>
          </>
        )}
      </Row>
      <ErrorBanner error={capture.error} />
      <CameraAccessSheet capture={capture} />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
});
