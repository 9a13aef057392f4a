import { PHOTO_LIMIT_MESSAGE } from '@gatebook/domain/incidents';
import { MAX_PHOTO_PIXELS } from '@gatebook/domain/limits';

export const mediaErrors = {
  photo_unreadable: {
    status: 400,
    field: 'file',
    message: 'This file is not a JPEG, PNG or WebP photo, or it is damaged',
  },
  photo_limit_reached: { status: 409, field: 'file', message: PHOTO_LIMIT_MESSAGE },
  selfie_exists: {
    status: 409,
    field: 'file',
    message: 'This time entry already has its photo',
    constraint: 'media_time_entry_unique',
  },
  photo_resolution_too_high: {
    status: 413,
    field: 'file',
    message: `A photo can have at most ${MAX_PHOTO_PIXELS / 1_000_000} megapixels`,
  },
};
