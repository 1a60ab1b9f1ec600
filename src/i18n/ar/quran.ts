export const quran = {
  editions: {
    elmalili: 'ألماليلي حمدي يازر',
    rowwad: 'مركز رواد الترجمة',
    vird: 'وِرد (ترجمة بالذكاء الاصطناعي)',
  },
  meaningCredit: 'الترجمة: {{edition}}',
  grades: { sahih: 'صحيح', hasan: 'حسن', weak: 'ضعيف' },
  share: {
    title: 'مشاركة',
    asText: 'نص',
    asPicture: 'صورة',
    failed: 'تعذّرت المشاركة. أعد المحاولة.',
  },
};
