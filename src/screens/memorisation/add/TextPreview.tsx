import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countMemoPages } from '../../../content/memorisation/pages';
import { findMemoText, type MemoText } from '../../../content/memorisation/texts';
import { formatAshirRef } from '../../../domain/memorisation/ashir';
import { getMemoRecordId } from '../../../domain/memorisation/record';
import type { VerseRange } from '../../../domain/quran/types';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../state/hooks';
import { memoRecords } from '../../../state/memorisation/records';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { StackScreen } from '../../../ui/StackScreen';
import { MemoPageView } from '../text/MemoPageView';
import { useMemoPage } from '../text/useMemoPage';
import { useMemoFormat } from '../useMemoFormat';
import { AyahRangeFields } from './AyahRangeFields';
import { useAddMemoRecord } from './useAddMemoRecord';

/** Shows a text's first page before it is added. An ashir's range can be changed here. */
export function TextPreview({ initialText }: { initialText: MemoText }) {
  const { t } = useTranslation('memorisation');
  const navigation = useNavigation();
  const { language } = useFormat();
  const { formatDetails } = useMemoFormat();
  const addMemoRecord = useAddMemoRecord();
  const [text, setText] = useState(initialText);
  const [isRangeValid, setRangeValid] = useState(true);
  const record = useAppSelector((state) => memoRecords.selectById(state, getMemoRecordId(text)));
  const page = useMemoPage(text, 0);
  const pageCount = countMemoPages(text);
  const initialRange = initialText.source === 'ashir' ? initialText.ranges?.[0] : undefined;

  function changeRange(range: VerseRange | null): void {
    const nextText = range && findMemoText({ source: 'ashir', ref: formatAshirRef(range) });
    setRangeValid(range !== null);
    if (nextText) setText(nextText);
  }

  return (
    <StackScreen
      title={text.title[language]}
      subtitle={formatDetails(text)}
      footer={
        record?.active ? (
          <Button
            label={t('add.open')}
            disabled={!isRangeValid}
            onPress={() => navigation.dispatch(StackActions.replace('MemorisationReview', { id: record.id }))}
          />
        ) : (
          <Button
            icon={record ? 'play' : 'plus'}
            label={t(record ? 'list.resume' : 'add.confirm')}
            disabled={!isRangeValid}
            onPress={() => addMemoRecord(text)}
          />
        )
      }
    >
      <MemoPageView
        page={page}
        header={
          <>
            {initialRange && <AyahRangeFields initialRange={initialRange} onChange={changeRange} />}
            {record && (
              <Banner icon="brain" message={t(record.active ? 'add.alreadyActive' : 'add.alreadyPaused')} />
            )}
            {!record && pageCount > 1 && (
              <Banner icon="book-open-page-variant" message={t('add.paged', { pageCount })} />
            )}
          </>
        }
      />
    </StackScreen>
  );
}
