import type { VoluntaryPrayerId } from '../../../domain/prayer/voluntaryPrayer';
import type { IconName } from '../../../ui/Icon';

export const PRAYER_ICONS: Record<VoluntaryPrayerId, IconName> = {
  tahajjud: 'weather-night',
  ishraq: 'weather-sunset-up',
  duha: 'white-balance-sunny',
  awwabin: 'weather-sunset-down',
  tarawih: 'star-crescent',
  tasbih: 'beads',
  tahiyyatAlMasjid: 'mosque',
  afterWudu: 'water',
  istikhara: 'directions-fork',
  tawba: 'heart',
  haja: 'open-hands',
};
