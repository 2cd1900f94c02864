// Saves a copy of a photo to the phone's gallery, and reports the outcome.

import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { FilePath } from '../../services/files';

interface GallerySave {
  savePhoto: (photoPath: FilePath) => void;
  isSaving: boolean;
  /** True if the last attempt was refused for lack of permission. */
  isPermissionDenied: boolean;
}

export function useGallerySave(): GallerySave {
  const { files, photoLibrary, system } = useServices();
  const showToast = useToast();
  const { mutate, isPending, data } = useMutation({
    mutationFn: (photoPath: FilePath) => photoLibrary.savePhoto(files.getUri(photoPath)),
    onSuccess(result) {
      if (result !== 'saved') return;
      system.playHaptic();
      showToast({ message: 'Saved to your gallery' });
    },
    onError: () => showToast({ message: 'Couldn’t save the photo. Try again.', isError: true }),
  });
  return {
    savePhoto: mutate,
    isSaving: isPending,
    isPermissionDenied: data === 'permissionDenied',
  };
}
