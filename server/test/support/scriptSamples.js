/** Names by language or script, in which each character is one glyph. */
export const UNSHAPED_NAMES = {
  Turkish: 'İbrahim Çağlayan Işık',
  Vietnamese: 'Nguyễn Thị Hương Đặng',
  Greek: 'Νίκος Παπαδόπουλος',
  Cyrillic: 'Дмитрий Ёлкин',
  Chinese: '张伟陳美麗',
  Japanese: '髙橋さくらケン',
  Korean: '김민준',
};

/** Names whose glyphs join, reorder or stack. */
export const SHAPED_NAMES = {
  Thai: 'สมศักดิ์ น้ำใจ',
  Devanagari: 'प्रिया शर्मा',
  Arabic: 'فاطمة بنت صلاح',
};
