import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDhikr } from '../../content/dhikr';
import { findDua, getDuaPlacement } from '../../content/duas';
import type { Dua } from '../../domain/duas/types';
import { useFormat } from '../../i18n/useFormat';
import { selectCounterRun } from '../../state/counter/counterSelectors';
import { goals } from '../../state/counter/records';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import type { ScreenProps } from '../routes';
import { NotFoundScreen } from '../shared/NotFoundScreen';
import { ReadingToolbar } from '../shared/ReadingToolbar';
import { ShareDialog } from '../shared/sharing/ShareDialog';
import { useKeepAwake } from '../shared/useKeepAwake';
import { useOpenCounter } from '../shared/useOpenCounter';
import { DuaSourceCard } from './DuaSourceCard';
import { DuaText } from './DuaText';
import { FavoriteButton } from './FavoriteButton';
import { NextItems } from './NextItems';

export function DuaScreen({ route: { params } }: ScreenProps<'Dua'>) {
  const { t } = useTranslation('duas');
  const dua = findDua(params.id);
  if (!dua) return <NotFoundScreen message={t('page.notFound')} />;
  return <DuaPage key={dua.id} dua={dua} categoryId={params.category} />;
}

function DuaPage({ dua, categoryId }: { dua: Dua; categoryId?: string }) {
  const { t } = useTranslation(['duas', 'quran']);
  const { language } = useFormat();
  const navigation = useNavigation();
  const openCounter = useOpenCounter();
  const [isSharing, setSharing] = useState(false);
  const dhikr = getDhikr(`dua:${dua.id}`);
  const target = useAppSelector((state) => selectCounterRun(state, dhikr).target);
  const isGoal = useAppSelector((state) => goals.selectById(state, dhikr.dhikrId) !== undefined);
  const { category, itemIndex, count, nextItems } = getDuaPlacement(dua, categoryId);
  const meaningCredit = t('quran:meaningCredit', { edition: t(`quran:editions.${dua.meaningEdition}`) });
  useKeepAwake();

  return (
    <StackScreen
      title={category.title[language]}
      subtitle={t('page.position', { number: itemIndex + 1, total: category.items.length })}
      actions={
        <>
          <Button
            iconOnly
            icon="share-variant"
            label={t('quran:share.title')}
            onPress={() => setSharing(true)}
          />
          <FavoriteButton duaId={dua.id} />
        </>
      }
      toolbar={<ReadingToolbar />}
      footer={
        <Button
          icon="beads"
          label={target > 1 ? t('page.count', { target }) : t('page.openCounter')}
          onPress={() => void openCounter(dhikr)}
        />
      }
    >
      <ScrollContent testID="dua-page">
        <DuaText dua={dua} title={dhikr.title[language]} count={count} meaningCredit={meaningCredit} />
        <DuaSourceCard dua={dua} />
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isGoal ? 'flag' : 'flag-outline'}
            label={t(isGoal ? 'page.editGoal' : 'page.addGoal')}
            onPress={() => navigation.navigate('GoalEditor', { dhikrId: dhikr.dhikrId })}
          />
          <Button
            variant="secondary"
            icon="brain"
            label={t('page.memorise')}
            onPress={() => navigation.navigate('MemorisationAdd', { source: 'dua', ref: dua.id })}
          />
        </ButtonRow>
        {nextItems.length > 0 && <NextItems items={nextItems} categoryId={category.id} />}
      </ScrollContent>
      {isSharing && (
        <ShareDialog
          text={{
            title: dhikr.title[language],
            passages: dua.verses ?? [dua],
            reading: dua.reading,
            meaning: dua.meaning,
            source: language === 'ar' ? dua.arabicSource : dua.source,
            meaningCredit,
          }}
          onClose={() => setSharing(false)}
        />
      )}
    </StackScreen>
  );
}
