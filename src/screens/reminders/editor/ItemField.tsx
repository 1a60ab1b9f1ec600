import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDhikr } from '../../../content/dhikr';
import type { DhikrRef } from '../../../domain/counter/dhikrId';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { DhikrPicker } from './DhikrPicker';

interface ItemFieldProps {
  item: DhikrRef | null;
  onSelect(item: DhikrRef, title: string): void;
  onClear(): void;
}

/** The optional text that a reminder's notification opens. */
export function ItemField({ item, onSelect, onClear }: ItemFieldProps) {
  const { t } = useTranslation('notifications');
  const { language, joinDetails } = useFormat();
  const [isPickerOpen, setPickerOpen] = useState(false);
  return (
    <>
      <ListCard>
        <Row
          icon="book-open-page-variant"
          title={item ? getDhikr(item.dhikrId, item.label).title[language] : t('editor.chooseItem')}
          subtitle={joinDetails(t('editor.itemField'), !item && t('editor.optional'))}
          control={
            item ? (
              <Button iconOnly icon="close" label={t('editor.removeItem')} onPress={onClear} />
            ) : undefined
          }
          onPress={() => setPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DhikrPicker
          onSelect={({ dhikrId, label, title }) => onSelect({ dhikrId, label }, title[language])}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
