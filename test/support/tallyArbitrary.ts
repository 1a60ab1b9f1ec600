import fc from 'fast-check';
import { addDays } from '../../src/domain/dates';
import { createTally } from './seedData';

/** Spans three weeks and a new year. */
export const dateArbitrary = fc.nat(20).map((dayIndex) => addDays('2026-12-21', dayIndex));

const tallyArbitrary = fc
  .record({
    dhikrId: fc.constantFrom('dua:subhanallah', 'surah:112', 'free:'),
    deviceId: fc.constantFrom('0a1b2c3d', '4e5f6a7b'),
    runKey: dateArbitrary,
    dayOffset: fc.nat(3),
    count: fc.nat(50),
    completedAt: fc.option(fc.nat(), { freq: 2 }),
    deleted: fc.constantFrom(false, false, false, true),
  })
  .map(({ dayOffset, ...fields }) => createTally({ ...fields, date: addDays(fields.runKey, dayOffset) }));

/** Tallies of two devices, with runs that span days, and with empty and deleted tallies. */
export const talliesArbitrary = fc.uniqueArray(tallyArbitrary, {
  selector: ({ id }) => id,
  maxLength: 80,
  size: 'max',
});
