import { useUploadStore } from '../store/uploadStore';

export function useIsUploading(draftFiles) {
  return useUploadStore(({ uploads }) => draftFiles.some(({ id }) => id in uploads));
}
