import { z } from 'zod';

export const erasurePreviewSchema = z
  .object({ watchlistEntryCount: z.int() })
  .meta({ id: 'ErasurePreview' });
