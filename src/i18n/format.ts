import { getDayOfMonth, getWeekday, type IsoDate } from '../domain/dates';
import type { Language } from '../domain/language';
import { toArabicDigits } from '../domain/text/digits';

// Tables instead of Intl: its default digits and calendar for Arabic differ between iOS, Android and browsers.
const LOCALES = {
  tr: {
    groupSeparator: '.',
    months: 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(' '),
    weekdays: {
      long: 'Pazar Pazartesi Salı Çarşamba Perşembe Cuma Cumartesi'.split(' '),
      short: 'Paz Pzt Sal Çar Per Cum Cmt'.split(' '),
    },
  },
  ar: {
    groupSeparator: '٬',
    months: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' '),
    weekdays: {
      long: 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' '),
      short: 'أحد اثنين ثلاثاء أربعاء خميس جمعة سبت'.split(' '),
    },
  },
};

function createFormatter(language: Language) {
  const locale = LOCALES[language];

  /** Localises the digits and nothing else: for a year, a clock time or a verse reference. */
  function formatDigits(value: string | number): string {
    return language === 'ar' ? toArabicDigits(String(value)) : String(value);
  }

  function formatNumber(value: number): string {
    return formatDigits(String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, locale.groupSeparator));
  }

  /** Rounds down, so that 100% means complete. */
  function formatPercent(part: number, total: number): string {
    const percent = formatNumber(Math.floor((part * 100) / total));
    return language === 'ar' ? `${percent}٪` : `%${percent}`;
  }

  /** `time` is HH:mm. Arabic drops the leading zero, which reads as a stray dot. */
  function formatTime(time: string): string {
    return formatDigits(language === 'ar' ? time.replace(/^0/, '') : time);
  }

  /** `weekday` 0 is Sunday. */
  function formatWeekday(weekday: number, length: 'long' | 'short' = 'long'): string {
    return locale.weekdays[length][weekday] ?? '';
  }

  function formatMonth(date: IsoDate, { withYear = false } = {}): string {
    const month = locale.months[Number(date.slice(5, 7)) - 1] ?? '';
    return withYear ? `${month} ${formatDigits(date.slice(0, 4))}` : month;
  }

  function formatDate(date: IsoDate, { withYear = false, withWeekday = false } = {}): string {
    const text = `${formatDigits(getDayOfMonth(date))} ${formatMonth(date, { withYear })}`;
    if (!withWeekday) return text;
    const weekday = formatWeekday(getWeekday(date));
    return language === 'ar' ? `${weekday} ${text}` : `${text} ${weekday}`;
  }

  /** Joins the truthy parts of a subtitle. Arabic takes a comma, because a middle dot looks like its zero. */
  function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(language === 'ar' ? '، ' : ' · ');
  }

  return {
    language,
    joinDetails,
    formatDigits,
    formatNumber,
    formatPercent,
    formatTime,
    formatWeekday,
    formatMonth,
    formatDate,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

export const FORMATTERS: Record<Language, Formatter> = {
  tr: createFormatter('tr'),
  ar: createFormatter('ar'),
};
