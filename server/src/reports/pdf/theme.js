// Sizes are in points.

export const COLORS = {
  primary: '#4F46E5',
  tint: '#EEF2FF',
  text: '#111111',
  muted: '#6B7280',
  border: '#E5E5EC',
};

export const TEXT_STYLES = {
  title: { weight: 'semiBold', size: 20, color: COLORS.text },
  figure: { weight: 'semiBold', size: 18, color: COLORS.primary },
  heading: { weight: 'semiBold', size: 11, color: COLORS.text },
  subtitle: { weight: 'regular', size: 10, color: COLORS.muted },
  label: { weight: 'semiBold', size: 8, color: COLORS.text },
  header: { weight: 'semiBold', size: 8, color: COLORS.primary },
  headerDetail: { weight: 'regular', size: 8, color: COLORS.primary },
  body: { weight: 'regular', size: 8, color: COLORS.text },
  detail: { weight: 'regular', size: 8, color: COLORS.muted },
};

export const LINE_SPACING = 1.4;
export const SECTION_GAP = 16;

/** The area of a landscape A4 page between its header and its footer. */
export const CONTENT = { left: 36, right: 806, width: 770, top: 60, bottom: 552 };
