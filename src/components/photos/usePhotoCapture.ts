import { useState } from 'react';

import type { PhotoRequest } from '@/database/schema/evidence';
import { usePlatform } from '@/hooks/usePlatform';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { addPhoto, type PhotoSource } from '@/services/attachments/photos';
import { RecordError } from '@/services/recordError';

export interface PhotoCapture {
  /** Opens the camera, or the access sheet if the permission is not granted. */
  openCamera: () => void;
  addPhotoFrom: (source: PhotoSource) => void;
  /** The source whose picker is open or whose photo is being saved. */
  pendingSource: PhotoSource | null;
  error: Error | null;
  isCameraDenied: boolean;
  isAccessSheetVisible: boolean;
  closeAccessSheet: () => void;
}

function isCameraDenial(error: Error | null): boolean {
  return error instanceof RecordError && error.code === 'camera_denied';
}

/** Render a `CameraAccessSheet` with the result. */
export function usePhotoCapture(
  request: PhotoRequest,
  onSaved?: (attachmentId: string) => void,
): PhotoCapture {
  const { cameraPermission } = usePlatform();
  const mutation = useServiceMutation(addPhoto);
  const [isAccessSheetVisible, setIsAccessSheetVisible] = useState(false);

  function addPhotoFrom(source: PhotoSource): void {
    if (mutation.isPending) return;
    mutation.mutate(
      { ...request, source },
      {
        // The sheet closes only now, because iOS cannot present a picker while a modal is closing.
        onSettled: (attachmentId, error) => {
          setIsAccessSheetVisible(isCameraDenial(error));
          if (attachmentId) onSaved?.(attachmentId);
        },
      },
    );
  }

  async function openCamera(): Promise<void> {
    if ((await cameraPermission.getStatus()) === 'granted') addPhotoFrom('camera');
    else setIsAccessSheetVisible(true);
  }

  const isCameraDenied = isCameraDenial(mutation.error);
  return {
    openCamera: () => void openCamera(),
    addPhotoFrom,
    pendingSource: mutation.isPending ? mutation.variables.source : null,
    error: isCameraDenied ? null : mutation.error,
    isCameraDenied,
    isAccessSheetVisible,
    closeAccessSheet: () => setIsAccessSheetVisible(false),
  };
}
