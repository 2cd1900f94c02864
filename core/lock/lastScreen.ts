// Remembers the open screens, so that unlocking after a cold launch returns to the last one.

import { z } from 'zod';

import type { RootParamList } from '../../constants/routes';
import type { Preference } from '../storage/Preferences';

/** Editors and running tasks hold state that their route does not, so they are not reopened. */
const RESTORABLE_ROUTE_NAMES: readonly string[] = [
  'Tabs',
  'CollectionDetail',
  'Search',
  'MissingRecords',
  'ItemDetail',
  'PhotoViewer',
  'Spreadsheets',
  'About',
  'Legal',
] satisfies (keyof RootParamList)[];

const storedRouteSchema = z.object({ name: z.string(), params: z.looseObject({}).optional() });

export type StoredRoute = z.infer<typeof storedRouteSchema>;

export const LAST_ROUTES_PREFERENCE: Preference<StoredRoute[]> = {
  key: 'lastRoutes',
  schema: z.array(storedRouteSchema),
  defaultValue: [],
};

interface OpenRoute {
  name: string;
  params?: object;
  /** The state of a nested navigator. */
  state?: { index?: number; routes: readonly { name: string }[] };
}

/** Returns `routes` up to the first one that cannot be restored. */
export function getRestorableRoutes(routes: readonly OpenRoute[]): StoredRoute[] {
  const storedRoutes: StoredRoute[] = [];
  for (const { name, params, state } of routes) {
    if (!RESTORABLE_ROUTE_NAMES.includes(name)) break;
    const selectedTabName = state?.routes[state.index ?? 0]?.name;
    storedRoutes.push({
      name,
      params: selectedTabName ? { screen: selectedTabName } : { ...params },
    });
  }
  return storedRoutes;
}
