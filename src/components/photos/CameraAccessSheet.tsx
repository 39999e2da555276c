import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '@/hooks/useCameraPermission';
import { usePlatform } from '@/hooks/usePlatform';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { PhotoCapture } from './usePhotoCapture';

/** Explains the permission before the system prompt, and offers alternatives after a denial. */
export function CameraAccessSheet({ capture }: { capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { status } = useCameraPermission();
  // After one refusal Android still reports `undetermined`, because it would ask again.
  const isDenied = status === 'denied' || (status === 'undetermined' && capture.isCameraDenied);
  const state = isDenied ? 'denied' : 'undetermined';
  return (
    <BottomSheet
      isVisible={capture.isAccessSheetVisible}
      onClose={capture.closeAccessSheet}
      icon="camera"
      title={t(`guide.camera.${state}.title`)}
      message={t(`guide.camera.${state}.message`)}
    >
      {!isDenied && (
        <Button
          label={t('guide.camera.continue')}
          isLoading={capture.pendingSource === 'camera'}
          onPress={() => capture.addPhotoFrom('camera')}
        />
      )}
      <Button
        variant={isDenied ? 'primary' : 'secondary'}
        icon="images"
        label={t('guide.photo.chooseFromGallery')}
        isLoading={capture.pendingSource === 'gallery'}
        onPress={() => capture.addPhotoFrom('gallery')}
      />
      {isDenied && (
        <Button
          variant="secondary"
          icon="gear"
          label={t('common.openSettings')}
          onPress={() => void links.openSettings()}
        />
      )}
    </BottomSheet>
  );
}
