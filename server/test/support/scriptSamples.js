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

/** A name in each further script that has a font of its own. */
export const OTHER_SCRIPT_NAMES = {
  Armenian: 'Արամ Հակոբյան',
  Bengali: 'রহিম উদ্দিন',
  Ethiopic: 'አበበ ቢቂላ',
  Georgian: 'გიორგი ბერიძე',
  Gujarati: 'નરેન્દ્ર પટેલ',
  Gurmukhi: 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ',
  Hebrew: 'דוד כהן',
  Kannada: 'ಶ್ರೀನಿವಾಸ ಮೂರ್ತಿ',
  Khmer: 'សុខ ស្រីពៅ',
  Lao: 'ສົມສັກ ຄຳແກ້ວ',
  Malayalam: 'ശ്രീകൃഷ്ണൻ നായർ',
  Myanmar: 'အောင်ကျော်မြင့်',
  Oriya: 'ପ୍ରିୟଙ୍କା ମହାନ୍ତି',
  Sinhala: 'ප්‍රියන්ත පෙරේරා',
  Tamil: 'முருகன் செல்வம்',
  Telugu: 'శ్రీనివాస్ రెడ్డి',
  Thaana: 'މުޙައްމަދު ޢަލީ',
  Tibetan: 'བསྟན་འཛིན',
};
