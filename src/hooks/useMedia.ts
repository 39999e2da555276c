import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { downloadAttachment, downloadGuideImage } from '@/services/sync/downloads';

import { useServiceContext } from './useServiceContext';

export type GuideImage = { format: 'svg'; xml: string } | { format: 'bitmap'; uri: string };

/** Resolves to a URI for an image component, after downloading the file if necessary. */
export function useAttachmentUri(attachmentId: string): UseQueryResult<string> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['attachmentUri', attachmentId],
    queryFn: async () =>
      context.platform.files.getDisplayUri(await downloadAttachment(context, attachmentId)),
    gcTime: 0,
  });
}

export function useGuideImage(imageUrl: string): UseQueryResult<GuideImage> {
  const context = useServiceContext();
  const { files } = context.platform;
  return useQuery({
    queryKey: ['guideImage', imageUrl],
    queryFn: async (): Promise<GuideImage> => {
      const path = await downloadGuideImage(context, imageUrl);
      return path.endsWith('.svg')
        ? { format: 'svg', xml: await files.readText(path) }
        : { format: 'bitmap', uri: await files.getDisplayUri(path) };
    },
    // An image URL names its content, so the result never changes.
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
