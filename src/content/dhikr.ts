import {
  type CountableDhikr,
  type DhikrId,
  type DhikrRef,
  getFreeDhikrId,
  splitDhikrId,
} from '../domain/counter/dhikrId';
import type { LocalizedText } from '../domain/language';
import type { ArabicPassage } from '../domain/passage';
import { cleanText } from '../domain/text/normalize';
import { findDua, listCommonDhikrs } from './duas';
import { findName } from './names';
import { getBasmala, getVerses, listSurahs } from './quran';

const FREE_DEFAULT_TARGET = 33;

export interface Dhikr extends CountableDhikr {
  title: LocalizedText;
}

/** One paragraph of a dhikr's text. */
export interface DhikrParagraph {
  passages: ArabicPassage[];
  reading: string;
  meaning?: Partial<LocalizedText>;
}

function findDetails({ dhikrId, label }: DhikrRef): Pick<Dhikr, 'title' | 'defaultTarget'> | undefined {
  const { refType, refId } = splitDhikrId(dhikrId);
  switch (refType) {
    case 'surah': {
      const name = listSurahs()[Number(refId) - 1]?.name;
      return name && { title: { tr: `${name.tr} Sûresi`, ar: `سورة ${name.ar}` }, defaultTarget: 1 };
    }
    case 'dua': {
      const dua = findDua(refId);
      return dua && { title: { tr: dua.title, ar: dua.arabicTitle }, defaultTarget: dua.defaultCount ?? 1 };
    }
    case 'name': {
      const name = findName(Number(refId));
      return name && { title: { tr: name.reading, ar: name.arabic }, defaultTarget: name.count };
    }
    case 'free':
      return {
        title: { tr: label || 'Serbest sayaç', ar: label || 'العدّاد الحر' },
        defaultTarget: FREE_DEFAULT_TARGET,
      };
  }
}

/** Undefined if this build has no such text. */
export function findDhikr(dhikrId: DhikrId, label = ''): Dhikr | undefined {
  const details = findDetails({ dhikrId, label });
  return details && { dhikrId, label, ...details };
}

/** For stored ids. A text that only a newer version on another device knows is still counted and reported. */
export function getDhikr(dhikrId: DhikrId, label = ''): Dhikr {
  return findDhikr(dhikrId, label) ?? { dhikrId, label, title: { tr: 'Zikir', ar: 'ذكر' }, defaultTarget: 1 };
}

/** The dhikr that the user means by `name`. A common dhikr's name gives that dhikr, so it stays one bar in the report. */
export function resolveDhikrName(name: string): Dhikr {
  const label = cleanText(name);
  const freeId = getFreeDhikrId(label);
  if (freeId === 'free:') return getDhikr(freeId);
  const commonDhikr = listCommonDhikrs().find((dua) =>
    [dua.title, dua.arabicTitle, dua.reading, dua.arabic].some((text) => getFreeDhikrId(text) === freeId),
  );
  return commonDhikr ? getDhikr(`dua:${commonDhikr.id}`) : getDhikr(freeId, label);
}

/** The text to recite: one paragraph per verse for a surah, and none for a free dhikr. */
export function listDhikrParagraphs(dhikrId: DhikrId): DhikrParagraph[] {
  const { refType, refId } = splitDhikrId(dhikrId);
  switch (refType) {
    case 'surah': {
      if (!findDhikr(dhikrId)) return [];
      const basmala = getBasmala(Number(refId));
      const verses = getVerses(Number(refId)).map((verse) => ({ passages: [verse], reading: verse.reading }));
      return basmala
        ? [{ passages: [{ arabic: basmala.arabic }], reading: basmala.reading }, ...verses]
        : verses;
    }
    case 'dua': {
      const dua = findDua(refId);
      return dua
        ? [{ passages: dua.verses ?? [dua], reading: dua.reading, meaning: { tr: dua.meaning } }]
        : [];
    }
    case 'name': {
      const name = findName(Number(refId));
      return name ? [{ passages: [name], reading: name.reading, meaning: name.meaning }] : [];
    }
    case 'free':
      return [];
  }
}
