import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FULL_CROP_AREA } from '../../../domain/ai/crop';
import { useApp, useIsOnline } from '../../../hooks/appContext';
import { useEnqueueReceipt } from '../../../hooks/pendingJobs';
import type { Photo, PhotoSource } from '../../../platform/PhotoPicker';
import { useTrackedJob } from './useTrackedJob';

export function useReceiptScanViewModel() {
  const { device, permissions, photoPicker } = useApp().platform;
  const isOnline = useIsOnline();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [cropArea, setCropArea] = useState(FULL_CROP_AREA);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const enqueueing = useEnqueueReceipt();
  const { job, openEditor } = useTrackedJob(enqueueing.data?.id);

  const picking = useMutation({
    async mutationFn(source: PhotoSource) {
      // The system's library picker needs no permission.
      const isDenied = source === 'camera' && !(await permissions.requestPermission('camera'));
      setIsCameraDenied(isDenied);
      if (!isDenied) {
        setCropArea(FULL_CROP_AREA);
        setPhoto(await photoPicker.pickPhoto(source));
      }
    },
  });

  function restartScan(): void {
    setPhoto(null);
    enqueueing.reset();
  }

  return {
    isOnline,
    isCameraDenied,
    photo,
    cropArea,
    job,
    pickError: picking.error,
    isPicking: picking.isPending,
    saveError: enqueueing.error,
    isSaving: enqueueing.isPending || enqueueing.isSuccess,
    pickPhoto: picking.mutate,
    setCropArea,
    confirmCrop: () => photo && enqueueing.mutate({ photo, cropArea }),
    restartScan,
    openEditor: () => openEditor(job),
    openSettings: () => device.openSettings(),
  };
}
