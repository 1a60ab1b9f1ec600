import type { PinnedFileName } from './context';

export interface PinnedFile {
  name: PinnedFileName;
  repository: string;
  commit: string;
  path: string;
  sha256: string;
}

export const PINNED_FILES_BASE_URL = 'https://raw.githubusercontent.com';

export const PINNED_FILES: PinnedFile[] = [
  {
    name: 'elmalili.json',
    repository: 'mermer98/acikkuran-quran-app',
    commit: '3f1d7878795f15cf230b6ad059b21a110de8b51b',
    path: 'tum_mealler/Elmalılı_Hamdi_Yazır.json',
    sha256: 'f8f46f495ec4eb069caf9abd361486d10da9c4e1557e7b693ac47a85fdf42211',
  },
  {
    name: 'jawshan-chapters.txt',
    repository: 'imdatce/readcircle-backend',
    commit: 'd3618db04f7f8619b9b9a61203ac33f3be5dcab0',
    path: 'src/main/resources/cevsen.txt',
    sha256: 'eeef39f8dc9802e36d67b270dc4367f848653d8afdd9355d54701f32c6b899c1',
  },
  {
    name: 'jawshan-closing.sql',
    repository: 'obozdag/easydua',
    commit: '49655adc528b1231f4d96e30a5c430cd1202e828',
    path: 'db/fkl_cevsen.sql',
    sha256: '013e34da731d3e27fca7bfe98664eac7f76a49bf7ab51a5e89057a0dc8dc5ad4',
  },
  {
    name: 'adhan.ogg',
    repository: '12362aa/nour',
    commit: '61bb697f3aac99ec193a0adb34f1c9cb8f7da253',
    path: 'assets/adhan.ogg',
    sha256: '35fe06b08fe80505c550c33fed8a783fa9901ddc81ac884958b4be048f5b2a79',
  },
];
