import { createNoteShape } from '@gatebook/domain/siteLog';
import { z } from 'zod';

export const noteFormSchema = z.object(createNoteShape(z));

export function getNoteFormValues({ text = '', isPinned = false }) {
  return { text, isPinned };
}
