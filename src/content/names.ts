import type { Name, NamesSource } from '../domain/names/types';

export function listNames(): Name[] {
  return require('../../assets/content/names/names.json');
}

/** `index` is 1-based. */
export function findName(index: number): Name | undefined {
  return listNames()[index - 1];
}

export function getNamesSource(): NamesSource {
  return require('../../assets/content/names/source.json');
}
