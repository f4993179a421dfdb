import { placesRoutes } from '@mendshift/contract/places';
import { serve } from '#platform/http/serve';
import { drawMap } from './draw-map';
import { findZipArea } from './zip-areas';

const aWeekInSeconds = 7 * 24 * 60 * 60;

export const routes = [
  serve(placesRoutes.lookUpZip, async ({ params }) => ({
    area: (await findZipArea(params.zip)) ?? null,
  })),
  serve(placesRoutes.getMap, async ({ query, reply }) => {
    const map = await drawMap(query);
    reply.header('cache-control', `private, max-age=${aWeekInSeconds}`);
    return map;
  }),
];
