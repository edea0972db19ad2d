import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { View } from 'react-native';

import { useServiceContext } from './useServiceContext';

const SHARED_IMAGE_EDGE_PX = 1080;

export function useShareSignboard(): UseMutationResult<void, Error, View> {
  const { viewCapturer, shareSheet } = useServiceContext();
  return useMutation({
    mutationFn: async (view) => {
      const imageUri = await viewCapturer.captureSquarePng(view, SHARED_IMAGE_EDGE_PX);
      await shareSheet.shareFile(imageUri, 'image/png');
    },
  });
}
