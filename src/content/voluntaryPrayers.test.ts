import { getKerahatNarration, listVoluntaryPrayers } from './voluntaryPrayers';

test('assigns each prayer its time window', () => {
  expect(listVoluntaryPrayers().map(({ id, window }) => [id, window])).toEqual([
    ['tahajjud', 'lastThirdOfNight'],
    ['ishraq', 'ishraq'],
    ['duha', 'duha'],
    ['awwabin', 'maghribToIsha'],
    ['tarawih', 'ishaToImsak'],
    ['tasbih', 'anyPermitted'],
    ['tahiyyatAlMasjid', 'anyPermitted'],
    ['afterWudu', 'anyPermitted'],
    ['istikhara', 'anyPermitted'],
    ['tawba', 'anyPermitted'],
    ['haja', 'anyPermitted'],
  ]);
});

test('restricts only tarawih to Ramadan', () => {
  const ramadanPrayers = listVoluntaryPrayers().filter(({ isRamadanOnly }) => isRamadanOnly);
  expect(ramadanPrayers.map(({ id }) => id)).toEqual(['tarawih']);
});

test('explains every weak source in a note', () => {
  const weakPrayers = listVoluntaryPrayers().filter(({ source }) => source.narration.grade === 'weak');
  expect(weakPrayers.filter(({ note }) => !note?.tr.includes('zayıf'))).toEqual([]);
});

test('cites Muslim 831 for the kerahat times', () => {
  expect(getKerahatNarration().citation.tr).toMatch(/^Müslim, .+, bab 51 \(no\. 831\)$/);
});
