// Sizes are in points.

export const COLORS = {
  primary: '#4F46E5',
  tint: '#EEF2FF',
  target: '#C7D2FE',
  photoBackground: '#F1F1F5',
  text: '#111111',
  muted: '#6B7280',
  border: '#E5E5EC',
};

export const TEXT_STYLES = {
  title: { weight: 'semiBold', size: 20, color: COLORS.text },
  figure: { weight: 'semiBold', size: 18, color: COLORS.primary },
  heading: { weight: 'semiBold', size: 11, color: COLORS.text },
  subtitle: { weight: 'regular', size: 10, color: COLORS.muted },
  paragraph: { weight: 'regular', size: 9.5, color: COLORS.text },
  note: { weight: 'regular', size: 8.5, color: COLORS.muted },
  smallPrint: { weight: 'semiBold', size: 7, color: COLORS.text },
  label: { weight: 'semiBold', size: 8, color: COLORS.text },
  header: { weight: 'semiBold', size: 8, color: COLORS.primary },
  headerDetail: { weight: 'regular', size: 8, color: COLORS.primary },
  body: { weight: 'regular', size: 8, color: COLORS.text },
  detail: { weight: 'regular', size: 8, color: COLORS.muted },
};

export const LINE_SPACING = 1.4;
export const SECTION_GAP = 16;
export const CELL_PADDING = { x: 6, y: 4 };

/** The area of an A4 page between its header and its footer, and the header's geometry. */
export const PAGE_FORMATS = {
  landscape: { left: 36, width: 770, top: 60, bottom: 552, headerCenterY: 34, logoHeight: 24 },
  portrait: { left: 42, width: 511, top: 84, bottom: 790, headerCenterY: 48, logoHeight: 36 },
};
