import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { createSearchKey } from '../../domain/duas/search';
import type { Dua, DuaCategoryId } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { TextRow, type TextRowProps } from './TextRow';

interface DuaRowProps extends Pick<TextRowProps, 'number' | 'count' | 'control'> {
  dua: Dua;
  /** The category whose list this row is in. */
  categoryId?: DuaCategoryId;
}

/** Turkish readers know a dua by its first words. Where the title already is those words, the meaning says more. */
function getTurkishPreview({ title, reading, meaning }: Dua): string {
  return createSearchKey(reading).joined.startsWith(createSearchKey(title).joined) ? meaning : reading;
}

/** An Arabic title is usually the dua's first words, so the Arabic row previews the source. */
export const DuaRow = memo(function DuaRow({ dua, categoryId, ...rowProps }: DuaRowProps) {
  const isArabic = useFormat().language === 'ar';
  const navigation = useNavigation();
  return (
    <TextRow
      {...rowProps}
      title={isArabic ? dua.arabicTitle : dua.title}
      preview={isArabic ? dua.arabicSource : getTurkishPreview(dua)}
      onPress={() => navigation.navigate('Dua', { id: dua.id, category: categoryId })}
    />
  );
});
