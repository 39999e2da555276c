import type { Attachment } from '@/database/schema/evidence';

import type { ServiceContext } from '../context';
import { downloadAttachment } from '../sync/downloads';

class ViewerUnavailableError extends Error {
  override readonly name = 'ViewerUnavailableError';
  readonly code = 'viewer_unavailable';
}

export async function openInViewer(
  { platform }: ServiceContext,
  path: string,
  mime: string,
): Promise<void> {
  await platform.sharing.openFile(path, mime).catch((cause: unknown) => {
    throw new ViewerUnavailableError(`openFile failed for mime ${mime}`, { cause });
  });
}

export async function openAttachment(
  context: ServiceContext,
  { id, mime }: Pick<Attachment, 'id' | 'mime'>,
): Promise<void> {
  await openInViewer(context, await downloadAttachment(context, id), mime);
}
