import type { TranslatedDuaEntry } from './types';

const ADAM = { tr: 'Hz. Âdem', ar: 'آدم عليه السلام' };
const NUH = { tr: 'Hz. Nûh', ar: 'نوح عليه السلام' };
const HUD = { tr: 'Hz. Hûd', ar: 'هود عليه السلام' };
const IBRAHIM = { tr: 'Hz. İbrâhim', ar: 'إبراهيم عليه السلام' };
const LUT = { tr: 'Hz. Lût', ar: 'لوط عليه السلام' };
const YAQUB = { tr: 'Hz. Yakub', ar: 'يعقوب عليه السلام' };
const YUSUF = { tr: 'Hz. Yûsuf', ar: 'يوسف عليه السلام' };
const SHUAYB = { tr: 'Hz. Şuayb', ar: 'شعيب عليه السلام' };
const AYYUB = { tr: 'Hz. Eyyûb', ar: 'أيوب عليه السلام' };
const MUSA = { tr: 'Hz. Mûsâ', ar: 'موسى عليه السلام' };
const SULAYMAN = { tr: 'Hz. Süleyman', ar: 'سليمان عليه السلام' };
const YUNUS = { tr: 'Hz. Yûnus', ar: 'يونس عليه السلام' };
const ZAKARIYYA = { tr: 'Hz. Zekeriyyâ', ar: 'زكريا عليه السلام' };
const ISA = { tr: 'Hz. Îsâ', ar: 'عيسى عليه السلام' };
const MUHAMMAD = { tr: 'Hz. Muhammed', ar: 'محمد صلى الله عليه وسلم' };

/** Each range covers the prayer alone, without the narrative around it. Meanings are model-translated. */
export const PROPHETS_PRAYERS: TranslatedDuaEntry[] = [
  {
    id: 'adem-tovbe',
    group: ADAM,
    title: { tr: 'Hz. Âdem’in tövbesi', ar: 'توبة آدم' },
    range: { surah: 7, fromAyah: 23, toAyah: 23, fromWord: 2 },
    meaning:
      'Rabbimiz! Biz kendimize zulmettik. Bizi bağışlamaz ve bize merhamet etmezsen elbette kaybedenlerden oluruz.',
  },
  {
    id: 'nuh-siginma',
    group: NUH,
    title: { tr: 'Bilmediğini istemekten sığınma', ar: 'الاستعاذة من السؤال بغير علم' },
    range: { surah: 11, fromAyah: 47, toAyah: 47, fromWord: 2 },
    meaning:
      'Rabbim! Hakkında bilgim olmayan bir şeyi senden istemekten sana sığınırım. Beni bağışlamaz ve bana merhamet etmezsen kaybedenlerden olurum.',
  },
  {
    id: 'nuh-yardim',
    group: NUH,
    title: { tr: 'Yalanlanınca yardım dileme', ar: 'دعاء النصر عند التكذيب' },
    range: { surah: 23, fromAyah: 26, toAyah: 26, fromWord: 2 },
    meaning: 'Rabbim! Beni yalanlamalarına karşı bana yardım et.',
  },
  {
    id: 'nuh-bereketli-varis',
    group: NUH,
    title: { tr: 'Bereketli bir varış için', ar: 'دعاء المنزل المبارك' },
    range: { surah: 23, fromAyah: 29, toAyah: 29, fromWord: 2 },
    meaning: 'Rabbim! Beni bereketli bir yere indir. Sen konuk ağırlayanların en hayırlısısın.',
  },
  {
    id: 'nuh-magfiret',
    group: NUH,
    title: { tr: 'Anne babanın ve müminlerin bağışlanması için', ar: 'الاستغفار للوالدين وللمؤمنين' },
    range: { surah: 71, fromAyah: 28, toAyah: 28 },
    meaning:
      'Rabbim! Beni, annemi babamı, evime mümin olarak gireni, mümin erkekleri ve mümin kadınları bağışla. Zalimlerin ise ancak yıkımını artır.',
  },
  {
    id: 'hud-tevekkul',
    group: HUD,
    title: { tr: 'Hz. Hûd’un tevekkülü', ar: 'توكل هود' },
    range: { surah: 11, fromAyah: 56, toAyah: 56 },
    meaning:
      'Ben, benim de Rabbim, sizin de Rabbiniz olan Allah’a dayandım. O’nun perçeminden tutmadığı hiçbir canlı yoktur. Şüphesiz Rabbim dosdoğru bir yol üzeredir.',
  },
  {
    id: 'ibrahim-kabul',
    group: IBRAHIM,
    title: { tr: 'Amellerin kabulü için', ar: 'دعاء قبول العمل' },
    range: { surah: 2, fromAyah: 127, toAyah: 128, fromWord: 8 },
    meaning:
      'Rabbimiz! Bizden kabul buyur; şüphesiz işiten de bilen de sensin. Rabbimiz! İkimizi sana teslim olanlardan kıl, soyumuzdan da sana teslim olan bir ümmet çıkar. Bize ibadet usullerimizi göster, tövbemizi kabul et. Şüphesiz tövbeleri çokça kabul eden, çok merhametli olan sensin.',
  },
  {
    id: 'ibrahim-guvenlik',
    group: IBRAHIM,
    title: { tr: 'Güvenli bir belde için', ar: 'دعاء أمن البلد' },
    range: { surah: 14, fromAyah: 35, toAyah: 35, fromWord: 4 },
    meaning: 'Rabbim! Bu beldeyi güvenli kıl; beni ve oğullarımı putlara tapmaktan uzak tut.',
  },
  {
    id: 'ibrahim-namaz',
    group: IBRAHIM,
    title: { tr: 'Namazda devamlılık ve bağışlanma için', ar: 'دعاء إقامة الصلاة والمغفرة' },
    range: { surah: 14, fromAyah: 40, toAyah: 41 },
    meaning:
      'Rabbim! Beni ve soyumdan gelenleri namazı hakkıyla kılanlardan eyle. Rabbimiz, duamı kabul buyur. Rabbimiz! Hesabın görüleceği gün beni, annemi babamı ve müminleri bağışla.',
  },
  {
    id: 'ibrahim-hikmet',
    group: IBRAHIM,
    title: { tr: 'Hikmet ve güzel bir ad için', ar: 'دعاء الحكمة ولسان الصدق' },
    range: { surah: 26, fromAyah: 83, toAyah: 85 },
    meaning:
      'Rabbim! Bana hikmet bağışla ve beni sâlihlerin arasına kat. Sonradan gelenler arasında doğrulukla anılmayı bana nasip et. Beni nimet cennetinin vârislerinden kıl.',
  },
  {
    id: 'ibrahim-salih-evlat',
    group: IBRAHIM,
    title: { tr: 'Sâlih evlât için', ar: 'دعاء الولد الصالح' },
    range: { surah: 37, fromAyah: 100, toAyah: 100 },
    meaning: 'Rabbim! Bana sâlihlerden olacak bir evlât bağışla.',
  },
  {
    id: 'ibrahim-tevekkul',
    group: IBRAHIM,
    title: { tr: 'Allah’a dayanma ve yöneliş', ar: 'دعاء التوكل والإنابة' },
    range: { surah: 60, fromAyah: 4, toAyah: 5, fromWord: 46 },
    meaning:
      'Rabbimiz! Yalnız sana dayandık, yalnız sana yöneldik; dönüş de yalnız sanadır. Rabbimiz! Bizi inkâr edenler için bir imtihan konusu yapma. Bizi bağışla, Rabbimiz! Şüphesiz üstün olan, hikmet sahibi olan sensin.',
  },
  {
    id: 'lut-kurtulus',
    group: LUT,
    title: { tr: 'Ailenin kötülükten kurtulması için', ar: 'دعاء نجاة الأهل' },
    range: { surah: 26, fromAyah: 169, toAyah: 169 },
    meaning: 'Rabbim! Beni ve ailemi onların yaptıklarından kurtar.',
  },
  {
    id: 'lut-yardim',
    group: LUT,
    title: { tr: 'Bozgunculara karşı yardım için', ar: 'دعاء النصر على المفسدين' },
    range: { surah: 29, fromAyah: 30, toAyah: 30, fromWord: 2 },
    meaning: 'Rabbim! Bozguncu topluluğa karşı bana yardım et.',
  },
  {
    id: 'yakub-huzun',
    group: YAQUB,
    title: { tr: 'Hüznünü Allah’a açma', ar: 'شكوى الحزن إلى الله' },
    range: { surah: 12, fromAyah: 86, toAyah: 86, fromWord: 2, toWord: 7 },
    meaning: 'Ben derdimi ve hüznümü yalnız Allah’a arz ederim.',
  },
  {
    id: 'yusuf-guzel-son',
    group: YUSUF,
    title: { tr: 'Müslüman olarak can vermek için', ar: 'دعاء حسن الخاتمة' },
    range: { surah: 12, fromAyah: 101, toAyah: 101, fromWord: 1 },
    meaning:
      'Rabbim! Bana hükümranlıktan bir pay verdin, bana rüyaların yorumunu öğrettin. Ey gökleri ve yeri yoktan yaratan! Dünyada da âhirette de sahibim sensin. Canımı Müslüman olarak al ve beni sâlihlerin arasına kat.',
  },
  {
    id: 'suayb-hukum',
    group: SHUAYB,
    title: { tr: 'Hak ile hüküm için', ar: 'دعاء الفتح بالحق' },
    range: { surah: 7, fromAyah: 89, toAyah: 89, fromWord: 34 },
    meaning: 'Rabbimiz! Bizimle kavmimiz arasında hak ile hükmet. Sen hükmedenlerin en hayırlısısın.',
  },
  {
    id: 'suayb-basari',
    group: SHUAYB,
    title: { tr: 'Başarıyı Allah’tan bilme', ar: 'دعاء التوفيق' },
    range: { surah: 11, fromAyah: 88, toAyah: 88, fromWord: 28 },
    meaning: 'Başarım ancak Allah’ın yardımıyladır. Yalnız O’na dayandım, yalnız O’na yönelirim.',
  },
  {
    id: 'eyyub-sifa',
    group: AYYUB,
    title: { tr: 'Hz. Eyyûb’un hastalıktaki duası', ar: 'دعاء أيوب في الضر' },
    range: { surah: 21, fromAyah: 83, toAyah: 83, fromWord: 5 },
    meaning: 'Başıma bu dert geldi. Sen ise merhametlilerin en merhametlisisin.',
  },
  {
    id: 'musa-kardes',
    group: MUSA,
    title: { tr: 'Kendisi ve kardeşi için', ar: 'الدعاء للنفس وللأخ' },
    range: { surah: 7, fromAyah: 151, toAyah: 151, fromWord: 2 },
    meaning: 'Rabbim! Beni ve kardeşimi bağışla, bizi rahmetine al. Sen merhametlilerin en merhametlisisin.',
  },
  {
    id: 'musa-gonul-ferahligi',
    group: MUSA,
    title: { tr: 'Gönül ferahlığı ve kolaylık için', ar: 'دعاء شرح الصدر وتيسير الأمر' },
    range: { surah: 20, fromAyah: 25, toAyah: 28, fromWord: 2 },
    meaning: 'Rabbim! Gönlüme ferahlık ver. İşimi kolaylaştır. Dilimdeki düğümü çöz ki sözümü anlasınlar.',
  },
  {
    id: 'musa-magfiret',
    group: MUSA,
    title: { tr: 'Hatadan sonra bağışlanmak için', ar: 'الاستغفار بعد الخطأ' },
    range: { surah: 28, fromAyah: 16, toAyah: 16, fromWord: 2, toWord: 7 },
    meaning: 'Rabbim! Ben kendime zulmettim; beni bağışla.',
  },
  {
    id: 'musa-kurtulus',
    group: MUSA,
    title: { tr: 'Zalimlerden kurtulmak için', ar: 'دعاء النجاة من الظالمين' },
    range: { surah: 28, fromAyah: 21, toAyah: 21, fromWord: 6 },
    meaning: 'Rabbim! Beni zalim topluluktan kurtar.',
  },
  {
    id: 'musa-hayir',
    group: MUSA,
    title: { tr: 'İhtiyaç anında hayır dileme', ar: 'دعاء الافتقار إلى الله' },
    range: { surah: 28, fromAyah: 24, toAyah: 24, fromWord: 8 },
    meaning: 'Rabbim! Bana indireceğin her hayra muhtacım.',
  },
  {
    id: 'suleyman-sukur',
    group: SULAYMAN,
    title: { tr: 'Nimete şükredebilmek için', ar: 'دعاء شكر النعمة' },
    range: { surah: 27, fromAyah: 19, toAyah: 19, fromWord: 6 },
    meaning:
      'Rabbim! Bana ve anne babama verdiğin nimete şükretmeyi ve razı olacağın sâlih ameller işlemeyi gönlüme koy. Rahmetinle beni sâlih kullarının arasına al.',
  },
  {
    id: 'yunus-tesbih',
    group: YUNUS,
    title: { tr: 'Hz. Yûnus’un karanlıklardaki duası', ar: 'دعاء يونس في الظلمات' },
    range: { surah: 21, fromAyah: 87, toAyah: 87, fromWord: 15 },
    meaning: 'Senden başka ilâh yoktur. Sen her eksiklikten uzaksın. Ben gerçekten zalimlerden oldum.',
  },
  {
    id: 'zekeriyya-nesil',
    group: ZAKARIYYA,
    title: { tr: 'Temiz bir nesil için', ar: 'دعاء الذرية الطيبة' },
    range: { surah: 3, fromAyah: 38, toAyah: 38, fromWord: 6 },
    meaning: 'Rabbim! Bana katından temiz bir nesil bağışla. Şüphesiz sen duayı işitensin.',
  },
  {
    id: 'zekeriyya-yalnizlik',
    group: ZAKARIYYA,
    title: { tr: 'Yalnız kalmamak için', ar: 'دعاء طلب الوارث' },
    range: { surah: 21, fromAyah: 89, toAyah: 89, fromWord: 5 },
    meaning: 'Rabbim! Beni tek başıma bırakma. Sen vârislerin en hayırlısısın.',
  },
  {
    id: 'isa-sofra',
    group: ISA,
    title: { tr: 'Sofra ve rızık duası', ar: 'دعاء المائدة والرزق' },
    range: { surah: 5, fromAyah: 114, toAyah: 114, fromWord: 5 },
    meaning:
      'Allah’ım, Rabbimiz! Bize gökten bir sofra indir ki hem öncekilerimiz hem sonrakilerimiz için bir bayram ve senden bir işaret olsun. Bizi rızıklandır; sen rızık verenlerin en hayırlısısın.',
  },
  {
    id: 'muhammed-mulk',
    group: MUHAMMAD,
    title: { tr: 'Mülkün sahibine yakarış', ar: 'دعاء مالك الملك' },
    range: { surah: 3, fromAyah: 26, toAyah: 27, fromWord: 2 },
    meaning:
      'Ey mülkün sahibi Allah’ım! Mülkü dilediğine verir, dilediğinden çekip alırsın. Dilediğini yüceltir, dilediğini alçaltırsın. Hayır senin elindedir. Şüphesiz senin her şeye gücün yeter. Geceyi gündüze katar, gündüzü geceye katarsın. Ölüden diriyi çıkarır, diriden ölüyü çıkarırsın. Dilediğine de hesapsız rızık verirsin.',
  },
  {
    id: 'muhammed-tevekkul',
    group: MUHAMMAD,
    title: { tr: 'Allah bana yeter', ar: 'دعاء الكفاية والتوكل' },
    range: { surah: 9, fromAyah: 129, toAyah: 129, fromWord: 4 },
    meaning: 'Allah bana yeter. O’ndan başka ilâh yoktur. Yalnız O’na dayandım. O, büyük arşın Rabbidir.',
  },
  {
    id: 'muhammed-dogruluk',
    group: MUHAMMAD,
    title: { tr: 'Doğrulukla girip çıkmak için', ar: 'دعاء مدخل الصدق ومخرجه' },
    range: { surah: 17, fromAyah: 80, toAyah: 80, fromWord: 2 },
    meaning:
      'Rabbim! Gireceğim yere beni doğrulukla girdir, çıkacağım yerden doğrulukla çıkar. Bana katından yardımcı bir güç ver.',
  },
  {
    id: 'muhammed-ilim',
    group: MUHAMMAD,
    title: { tr: 'İlmin artması için', ar: 'دعاء زيادة العلم' },
    range: { surah: 20, fromAyah: 114, toAyah: 114, fromWord: 15 },
    meaning: 'Rabbim! İlmimi artır.',
  },
  {
    id: 'muhammed-siginma',
    group: MUHAMMAD,
    title: { tr: 'Vesveseden sığınma', ar: 'الاستعاذة من وساوس الشياطين' },
    range: { surah: 23, fromAyah: 97, toAyah: 98, fromWord: 2 },
    meaning:
      'Rabbim! Şeytanların kışkırtmalarından sana sığınırım. Yanımda bulunmalarından da sana sığınırım, Rabbim.',
  },
  {
    id: 'muhammed-rahmet',
    group: MUHAMMAD,
    title: { tr: 'Bağışlanma ve merhamet için', ar: 'دعاء المغفرة والرحمة' },
    range: { surah: 23, fromAyah: 118, toAyah: 118, fromWord: 2 },
    meaning: 'Rabbim! Bağışla ve merhamet et. Sen merhamet edenlerin en hayırlısısın.',
  },
];
