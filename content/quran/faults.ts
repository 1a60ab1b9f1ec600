/** Verses where the pinned Elmalılı copy drops a clause, changes the sense or is another edition. Model-labelled. */
export const FAULTY_ELMALILI_VERSES = new Set([
  '2:224',
  '2:273',
  '3:11',
  '3:124',
  '3:188',
  '4:12',
  '4:109',
  '4:141',
  '4:148',
  '5:5',
  '5:45',
  '10:94',
  '10:95',
  '15:93',
  '19:90',
  '21:51',
  '21:102',
  '22:17',
  '22:65',
  '23:14',
  '23:54',
  '23:55',
  '23:56',
  '23:57',
  '23:58',
  '23:59',
  '23:60',
  '23:61',
  '23:62',
  '23:63',
  '28:69',
  '33:35',
  '34:3',
  '45:26',
  '46:3',
  '49:7',
  '57:10',
  '67:13',
  '68:16',
  '78:1',
  '78:2',
  '89:12',
]);

/** Markup faults and unambiguous typos, replaced wherever they occur in either edition. */
export const TEXT_CORRECTIONS: [incorrect: string, correct: string][] = [
  ["''", '"'],
  ['\n"', '"'],
  ['mağrifet', 'mağfiret'],
  ['nefsiler', 'nefisler'],
  ['dördürülüp', 'döndürülüp'],
  ['Pegyamber', 'Peygamber'],
  ['Göklerlerde', 'Göklerde'],
  ['gelmişir', 'gelmiştir'],
  ['O’nu onu', 'O’nu'],
  ['yemiş etmişlerdi', 'yemin etmişlerdi'],
];

/** Model-translated from the Arabic, for the verses where the Rowwad package has a wrong or partial text. */
export const ROWWAD_REPLACEMENTS: Record<string, string> = {
  '5:69':
    'Şüphesiz iman edenler, Yahudiler, Sâbiîler ve Hristiyanlar arasından kim Allah’a ve ahiret gününe inanır ve salih amel işlerse, onlar için korku yoktur; onlar üzülmeyeceklerdir de.',
  '5:104':
    'Onlara, “Allah’ın indirdiğine ve Peygamber’e gelin” denildiğinde, “Atalarımızı üzerinde bulduğumuz yol bize yeter” derler. Ataları hiçbir şey bilmiyor ve doğru yolu bulamıyor olsalar da mı?',
  '7:160':
    'Onları, her biri ayrı bir topluluk olan on iki boya böldük. Kavmi kendisinden su isteyince Mûsâ’ya, “Asânla taşa vur” diye vahyettik. Taştan on iki pınar fışkırdı; her topluluk su içeceği yeri bildi. Bulutu üzerlerine gölge yaptık, onlara kudret helvası ve bıldırcın indirdik. “Size verdiğimiz rızıkların temiz olanlarından yiyin” (dedik). Onlar bize zulmetmediler; fakat kendilerine zulmediyorlardı.',
  '10:73':
    'Yine de onu yalanladılar. Biz de onu ve gemide onunla beraber bulunanları kurtardık, onları (yeryüzünde) ötekilerin yerine geçirdik; âyetlerimizi yalanlayanları da suda boğduk. Bak, uyarılanların sonu nasıl oldu!',
  '60:6':
    'Andolsun, onlarda sizin için, Allah’ı ve ahiret gününü uman kimseler için güzel bir örnek vardır. Kim yüz çevirirse bilsin ki Allah hiçbir şeye muhtaç değildir, övgüye lâyık olan O’dur.',
  '67:6': 'Rablerini inkâr edenlere cehennem azabı vardır. Orası ne kötü bir varış yeridir!',
  '74:4': 'Elbiseni de tertemiz tut.',
  '87:14': 'Arınan kimse gerçekten kurtuluşa ermiştir.',
};
