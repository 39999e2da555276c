import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CaptureButton } from '@/components/CaptureButton';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { CameraAccessSheet } from '@/components/photos/CameraAccessSheet';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { usePhotoCapture } from '@/components/photos/usePhotoCapture';
import { Text } from '@/components/Text';
import type { TextButtonProps } from '@/components/TextButton';
import { getRequirementPhotos } from '@/domain/photos';
import { getErrorMessage } from '@/i18n/errorMessages';
import { formatTime } from '@/i18n/format';

import type { TypedInputProps } from './inputProps';

const THUMBNAIL_WIDTH = 64;

export function PhotoInput({
  workOrderId,
  photos,
  isReadOnly,
  stepId,
  requirement,
  label,
  error,
}: TypedInputProps): ReactElement {
  const { t } = useTranslation();
  const photo = getRequirementPhotos(photos, stepId, requirement.id).at(-1);
  const capture = usePhotoCapture({
    workOrderId,
    stepId,
    requirementId: requirement.id,
    replacedAttachmentId: photo?.id ?? null,
  });
  const cameraProps = { isLoading: capture.pendingSource !== null, onPress: capture.openCamera };
  // A photo that is being saved is no longer missing.
  const missingError = cameraProps.isLoading ? undefined : error;
  const galleryAction: TextButtonProps = {
    icon: 'images',
    label: t('guide.photo.gallery'),
    onPress: () => capture.addPhotoFrom('gallery'),
  };

  return (
    <Field
      label={label}
      action={isReadOnly ? undefined : galleryAction}
      error={capture.error ? getErrorMessage(capture.error) : missingError}
      hint={isReadOnly && !photo ? t('guide.photo.none') : undefined}
    >
      {photo && (
        <Card style={styles.card}>
          <PhotoThumbnail photo={photo} caption={requirement.label} width={THUMBNAIL_WIDTH} />
          <Column fill gap="none">
            <Row wrap gap="sm">
              <Icon name="circle-check" size={15} color="success" />
              <Text variant="bodyStrong">{t('guide.photo.saved')}</Text>
            </Row>
            <Text variant="caption" color="muted">
              {formatTime(photo.createdAt)}
            </Text>
          </Column>
          {!isReadOnly && (
            <Button
              variant="secondary"
              size="small"
              label={t('guide.photo.retake')}
              {...cameraProps}
            />
          )}
        </Card>
      )}
      {!photo && !isReadOnly && (
        <CaptureButton
          icon="camera"
          label={t('guide.photo.take')}
          isInvalid={missingError !== undefined}
          {...cameraProps}
        />
      )}
      <CameraAccessSheet capture={capture} />
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 9 },
});
