import { createSchedule } from '../../src/domain/memorisation/schedule';
import { USKUDAR } from './prayerSeed';
import { createTally } from './seedData';

const UUID = '0b9f6c1e-52a4-4c57-9d0e-3f1f6f0c7a11';

/** One valid record of each synced collection, with every optional field set. */
export const SAMPLE_RECORDS = Object.fromEntries(
  Object.entries({
    tallies: createTally({ dhikrId: 'dua:salavat', date: '2027-01-07', count: 33, completedAt: 5 }),
    counters: {
      id: 'free:sukur',
      label: 'Şükür',
      target: 99,
      runKey: '2027-01-07',
      continuedRunKey: '2027-01-07',
    },
    goals: { id: 'free:sukur', daily: true, order: 0 },
    bookmarks: { id: '2:255', surah: 2, ayah: 255 },
    readingPositions: { id: 'juz:3', reader: 'juz', surah: 2, ayah: 255, finished: false },
    duaFavorites: { id: 'salavat', addedAt: 1 },
    jawshanPositions: { id: 'jawshan', chapter: 101 },
    regions: { id: 'region', region: USKUDAR },
    reminders: {
      id: UUID,
      kind: 'routine',
      title: 'Sabah virdi',
      enabled: true,
      days: [0, 1, 2, 3, 4, 5, 6],
      time: '06:30',
      item: null,
      steps: [{ dhikrId: 'name:33', label: '', count: 11 }],
    },
    prayerAlerts: { id: 'dhuhr', mode: 'off', offsetMinutes: -5, beforeEndMinutes: 15 },
    dailyAlerts: { id: 'verse', enabled: true, time: '09:00' },
    memoRecords: {
      ...createSchedule('2027-01-07'),
      id: `custom:${UUID}`,
      source: 'custom',
      ref: UUID,
      active: true,
      reviewCounts: { 2027: 2 },
      customTitle: 'Yemek duası',
      customText: 'الحمد لله',
      customMeaning: 'Hamd Allah’adır',
    },
    qada: { id: 'witr', owed: 40, completed: 2 },
  }).map(([collection, fields]) => [collection, { updatedAt: 1, deleted: false, ...fields }]),
);
