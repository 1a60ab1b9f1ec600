import { useNavigation } from '@react-navigation/native';
import type { Dua, DuaCategoryId } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { TextRow, type TextRowProps } from './TextRow';

interface DuaRowProps extends Pick<TextRowProps, 'number' | 'count' | 'control'> {
  dua: Dua;
  /** The category whose list this row is in. */
  categoryId?: DuaCategoryId;
}

/** Turkish readers know a dua by its first words. Arabic titles often are those words, so Arabic shows the source. */
export function DuaRow({ dua, categoryId, ...rowProps }: DuaRowProps) {
  const isArabic = useFormat().language === 'ar';
  const navigation = useNavigation();
  return (
    <TextRow
      {...rowProps}
      title={isArabic ? dua.arabicTitle : dua.title}
      preview={isArabic ? dua.arabicSource : dua.reading}
      onPress={() => navigation.navigate('Dua', { id: dua.id, category: categoryId })}
    />
  );
}
