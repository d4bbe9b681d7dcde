import { createContext } from 'react';
import type { EndpointQuery } from '@homestand/domain/api/endpoint';
import type { statisticsApi } from '@homestand/domain/api/statistics';

export type StatScope = EndpointQuery<typeof statisticsApi.getPlayerStatistics>;

/** The season and stage of the statistics on screen, so that a player's page opens on the same ones. */
export const StatScopeContext = createContext<StatScope>({});
