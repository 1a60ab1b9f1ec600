import type { MemoSource } from '../../domain/memorisation/record';
import type { IconName } from '../../ui/Icon';

export const SOURCE_ICONS: Record<MemoSource, IconName> = {
  surah: 'book-open-page-variant',
  juz: 'bookshelf',
  ashir: 'text-box-outline',
  dua: 'open-hands',
  custom: 'feather',
};
