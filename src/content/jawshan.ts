import type { JawshanInfo, JawshanPage } from '../domain/jawshan/types';

// The bundler resolves only literal paths.
const PAGE_LOADERS: (() => JawshanPage)[] = [
  () => require('../../assets/content/jawshan/1.json'),
  () => require('../../assets/content/jawshan/2.json'),
  () => require('../../assets/content/jawshan/3.json'),
  () => require('../../assets/content/jawshan/4.json'),
  () => require('../../assets/content/jawshan/5.json'),
  () => require('../../assets/content/jawshan/6.json'),
  () => require('../../assets/content/jawshan/7.json'),
  () => require('../../assets/content/jawshan/8.json'),
  () => require('../../assets/content/jawshan/9.json'),
  () => require('../../assets/content/jawshan/10.json'),
  () => require('../../assets/content/jawshan/11.json'),
];

/** `pageNumber` is 1-based. Only the requested page is loaded. */
export function getJawshanPage(pageNumber: number): JawshanPage {
  const loadPage = PAGE_LOADERS[pageNumber - 1];
  if (!loadPage)
    throw new RangeError(`pageNumber=${pageNumber} is outside the range 1-${PAGE_LOADERS.length}.`);
  return loadPage();
}

export function getJawshanInfo(): JawshanInfo {
  return require('../../assets/content/jawshan/info.json');
}
