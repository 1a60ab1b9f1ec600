import { StyleSheet, View } from 'react-native';
import { getRunId, type Run } from '../../domain/counter/tally';
import { selectRunProgress } from '../../state/counter/tallySelectors';
import { useAppSelector } from '../../state/hooks';
import { ProgressBar } from '../../ui/Progress';
import { BEAD_COLOR } from '../../ui/theme/palette';

function CurrentStep({ run }: { run: Run }) {
  const count = useAppSelector((state) => selectRunProgress(state, run).count);
  return <ProgressBar fraction={count / run.target} color={BEAD_COLOR} />;
}

export function StepBar({ runs, stepIndex }: { runs: readonly Run[]; stepIndex: number }) {
  return (
    <View style={styles.bar}>
      {runs.map((run, index) => (
        <View key={getRunId(run)} style={styles.step}>
          {index === stepIndex ? (
            <CurrentStep run={run} />
          ) : (
            <ProgressBar fraction={index < stepIndex ? 1 : 0} color={BEAD_COLOR} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 4, paddingHorizontal: 20, paddingVertical: 4 },
  step: { flex: 1 },
});
