import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ErrorState } from '@/components/ErrorState';
import { FallbackScreen } from '@/components/FallbackScreen';
import { AttachmentImage } from '@/components/photos/AttachmentImage';
import { CameraAccessSheet } from '@/components/photos/CameraAccessSheet';
import { getPhotoCaption } from '@/components/photos/photoCaption';
import { usePhotoCapture } from '@/components/photos/usePhotoCapture';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ZoomView } from '@/components/ZoomView';
import { useAttachmentUri } from '@/hooks/useMedia';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { formatDateTime, formatFileSize, joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';
import { deleteAttachment } from '@/services/attachments/attachmentStore';

function ZoomablePhoto({
  attachmentId,
  caption,
}: {
  attachmentId: string;
  caption: string;
}): ReactElement {
  const query = useAttachmentUri(attachmentId);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <ZoomView backgroundColor="mediaBackground">
      <AttachmentImage
        attachmentId={attachmentId}
        contentFit="contain"
        accessibilityLabel={caption}
      />
    </ZoomView>
  );
}

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { workOrderId, attachmentId } = route.params;
  const query = useWorkOrder(workOrderId);
  const deletion = useServiceMutation(deleteAttachment);
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);

  // The last row is kept, so that a deleted photo stays on screen while the screen closes.
  const storedPhoto = query.data?.photos.find(({ id }) => id === attachmentId);
  const [photo, setPhoto] = useState(storedPhoto);
  if (storedPhoto && storedPhoto !== photo) setPhoto(storedPhoto);

  const target = { stepId: photo?.stepId ?? null, requirementId: photo?.requirementId ?? null };
  const capture = usePhotoCapture(
    { ...target, workOrderId, replacedAttachmentId: attachmentId },
    (newId) => navigation.setParams({ attachmentId: newId }),
  );

  if (!query.data || !photo) return <FallbackScreen title={t('guide.photo.title')} query={query} />;

  function closeViewer(): void {
    setIsDeleteSheetVisible(false);
    navigation.goBack();
  }

  const caption = getPhotoCaption(query.data.steps, photo);
  const subtitle = joinDetails(formatDateTime(photo.createdAt), formatFileSize(photo.sizeBytes));
  const isRefused = photo.uploadState === 'failed';
  const footer =
    query.data.isReadOnly && !isRefused ? (
      <Button variant="secondary" label={t('common.close')} onPress={closeViewer} />
    ) : (
      <>
        {isRefused && <Banner tone="danger" message={t('guide.photo.refused')} />}
        <ErrorBanner error={capture.error} />
        <ButtonRow>
          {!query.data.isReadOnly && (
            <Button
              flex={1}
              variant="danger"
              icon="trash"
              label={t('common.delete')}
              onPress={() => setIsDeleteSheetVisible(true)}
            />
          )}
          <Button
            flex={1}
            icon="camera"
            label={t('guide.photo.retake')}
            isLoading={capture.pendingSource !== null}
            onPress={capture.openCamera}
          />
        </ButtonRow>
      </>
    );

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader title={caption} subtitle={subtitle} />}
      footer={footer}
    >
      <ZoomablePhoto key={photo.id} attachmentId={photo.id} caption={caption} />
      <CameraAccessSheet capture={capture} />
      <ConfirmSheet
        isVisible={isDeleteSheetVisible}
        isDestructive
        title={t('guide.photo.deleteTitle')}
        message={t(
          photo.stepId === null ? 'guide.photo.deleteExtra' : 'guide.photo.deleteFromStep',
        )}
        confirmLabel={t('guide.photo.deleteConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({ workOrderId, attachmentId }, { onSuccess: closeViewer })}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </Screen>
  );
}
