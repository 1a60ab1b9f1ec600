import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getDhikr } from '../../content/dhikr';
import { useFormat } from '../../i18n/useFormat';
import { selectUnfinishedNamedIds, selectUnpinnedNamedCounters } from '../../state/counter/namedCounters';
import { useAppSelector } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { DividedList } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/context';
import { RADIUS } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenCounter } from '../shared/useOpenCounter';
import { CounterRow } from './CounterRow';
import { RecordDhikrDialog } from './RecordDhikrDialog';

const QUICK_TARGETS = [11, 33, 99];
const MAX_UNFINISHED_ROW_COUNT = 2;

export function FreeCounterCard() {
  const { t } = useTranslation('dhikr');
  const { formatNumber } = useFormat();
  const openCounter = useOpenCounter();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const hasNamedCounters = useAppSelector((state) => selectUnpinnedNamedCounters(state).length > 0);
  return (
    <Card title={t('free.title')} testID="free-counter">
      <View style={styles.targets}>
        {QUICK_TARGETS.map((target) => (
          <TargetButton
            key={target}
            label={formatNumber(target)}
            onPress={() => openCounter(getDhikr('free:'), target)}
          />
        ))}
        <TargetButton label={t('free.custom')} onPress={() => setDialogOpen(true)} />
      </View>
      {hasNamedCounters && <NamedDhikrRows />}
      {isDialogOpen && <RecordDhikrDialog onClose={() => setDialogOpen(false)} />}
    </Card>
  );
}

function TargetButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={[styles.target, { backgroundColor: useColors().tint }]}>
      <Text variant="heading" size={17} maxScale={1.2} tone="onTint" centered>
        {label}
      </Text>
    </Touchable>
  );
}

function NamedDhikrRows() {
  const { t } = useTranslation('dhikr');
  const navigation = useNavigation();
  const unfinishedIds = useAppSelector(selectUnfinishedNamedIds, shallowEqual);
  const resumeCardId = useAppSelector((state) => state.counterStatus.lastDhikrId);
  return (
    <View style={styles.namedRows}>
      <DividedList>
        {unfinishedIds
          .filter((dhikrId) => dhikrId !== resumeCardId)
          .slice(0, MAX_UNFINISHED_ROW_COUNT)
          .map((dhikrId) => (
            <CounterRow key={dhikrId} dhikrId={dhikrId} />
          ))}
        <Row title={t('named.title')} onPress={() => navigation.navigate('NamedDhikrs')} />
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: 'row', gap: 8 },
  target: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.chip,
  },
  namedRows: { marginTop: -8, marginBottom: -12 },
});
