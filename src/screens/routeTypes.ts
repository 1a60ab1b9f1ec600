import type { PathConfig } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { foldText } from '../domain/text/normalize';
import { parseInteger } from '../domain/text/parseInteger';

export interface RouteDefinition {
  /** A function, so that the screen's module is evaluated when it is first opened. */
  getComponent(): ComponentType<never>;
  link: string | Pick<PathConfig<object>, 'path' | 'parse' | 'stringify'>;
  options?: StackNavigationOptions;
}

export type RouteDefinitions<Params> = Record<keyof Params, RouteDefinition>;

/** Reads a link's number as typed input is read. Anything else is NaN, which the screen must refuse. */
export function parseLinkInteger(text: string): number {
  const result = parseInteger(text, { min: 0, max: Number.MAX_SAFE_INTEGER });
  return result.ok ? result.value : Number.NaN;
}

/** Reads a link's kebab-case id as typed input is read: `Sübhânallah` is `subhanallah`. */
export function parseLinkId(text: string): string {
  return foldText(text).replaceAll(' ', '-');
}
