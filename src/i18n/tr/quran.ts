export const quran = {
  editions: {
    elmalili: 'Elmalılı Hamdi Yazır',
    rowwad: 'Rowwad Tercüme Merkezi',
    vird: 'Vird (yapay zekâ çevirisi)',
  },
  meaningCredit: 'Meal: {{edition}}',
  grades: { sahih: 'Sahih', hasan: 'Hasen', weak: 'Zayıf' },
  share: {
    title: 'Paylaş',
    asText: 'Metin',
    asPicture: 'Resim',
    failed: 'Paylaşılamadı. Yeniden deneyin.',
  },
};
