import type { CityRecord } from '../../src/domain/regions/types';

/** Settlements with their own time zone rules that are too small for the GeoNames extract. */
export const REMOTE_SETTLEMENTS: CityRecord[] = [
  ['atikokan', 'Atikokan', 'CA', 48.76, -91.62, 'America/Atikokan'],
  ['fakaofo', 'Fakaofo', 'TK', -9.37, -171.23, 'Pacific/Fakaofo'],
  ['lord-howe', 'Lord Howe Island', 'AU', -31.55, 159.08, 'Australia/Lord_Howe'],
  ['ittoqqortoormiit', 'Ittoqqortoormiit', 'GL', 70.48, -21.97, 'America/Scoresbysund'],
  ['pituffik', 'Pituffik', 'GL', 76.53, -68.7, 'America/Thule'],
  ['resolute', 'Resolute', 'CA', 74.7, -94.83, 'America/Resolute'],
  ['adak', 'Adak', 'US', 51.88, -176.66, 'America/Adak'],
  ['eucla', 'Eucla', 'AU', -31.68, 128.88, 'Australia/Eucla'],
];
