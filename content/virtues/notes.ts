import type { LocalizedText } from '../../src/domain/language';

export const DISPUTED_GRADE_NOTE: LocalizedText = {
  tr: 'Bu rivayeti hasen veya sahih sayan hadis âlimleri de vardır; burada en ihtiyatlı hüküm gösterilir.',
  ar: 'من المحدّثين من حسّن هذه الرواية أو صحّحها، والمذكور هنا أحوط الأحكام.',
};

export const COMPANION_NOTE: LocalizedText = {
  tr: 'Bu söz Hz. Peygamber’e değil, sahâbî İbn Mes’ûd’a aittir.',
  ar: 'هذا من قول ابن مسعود رضي الله عنه، وليس مرفوعًا. والتِّلاد: المال القديم.',
};

export const MUSABBIHAT_NOTE: LocalizedText = {
  tr: 'Müsebbihât, tesbihle başlayan Hadîd, Haşr, Saf, Cuma ve Tegâbün sûreleridir. İsrâ ile A’lâ’yı da bunlardan sayanlar vardır.',
  ar: 'المسبّحات هي السور المفتتحة بالتسبيح: الحديد والحشر والصف والجمعة والتغابن، ومن العلماء من عدّ منها الإسراء والأعلى.',
};

export const PAIRS_NOTE: LocalizedText = {
  tr: 'İbn Mes’ûd bunu, bir rekâtta birçok sûreyi hızla okuyan birine söylemiştir.',
  ar: 'قاله ابن مسعود رضي الله عنه لرجل كان يسرع بقراءة المفصّل في ركعة.',
};

export const MUADH_NOTE: LocalizedText = {
  tr: 'Hz. Peygamber bunu, cemaate yatsı namazını uzun kıldıran Muâz’a söylemiştir.',
  ar: 'قاله النبي صلى الله عليه وسلم لمعاذ حين أطال بقومه صلاة العشاء.',
};
