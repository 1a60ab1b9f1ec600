import { RECORD_SCHEMAS } from '../../domain/sync/recordSchemas';
import { reducers } from '../reducers';
import { SYNCED_SLICES } from './syncedSlices';

/** Record slices that deliberately stay on the device. */
const LOCAL_RECORD_SLICE_NAMES = [];

const syncedSliceNames = SYNCED_SLICES.map(({ name }) => name);

function isRecordSlice(name) {
  const state = reducers[name](undefined, { type: `${name}/recordsReplaced`, payload: [{ id: 'probe' }] });
  return state?.byId?.probe !== undefined;
}

test('every record slice is either synced or listed as local', () => {
  expect(Object.keys(reducers).filter(isRecordSlice).sort()).toEqual(
    [...syncedSliceNames, ...LOCAL_RECORD_SLICE_NAMES].sort(),
  );
});

test('every collection that the server accepts is synced', () => {
  expect(Object.keys(RECORD_SCHEMAS).sort()).toEqual([...syncedSliceNames, 'tallies'].sort());
});
