import { z } from 'zod';
import { defineRoute, roles } from '../core';
import { zip, zipArea } from './address';
import { mapBox, mapData } from './map';

export * from './address';
export * from './map';
export * from './states';

export const placesRoutes = {
  lookUpZip: defineRoute({
    method: 'GET',
    path: '/places/zips/:zip',
    summary: "A ZIP code's city, state, center and time zone",
    access: roles,
    params: z.object({ zip }),
    /** Null for a ZIP code that the bundled data doesn't have. */
    reply: z.object({ area: zipArea.nullable() }),
  }),
  getMap: defineRoute({
    method: 'GET',
    path: '/places/map',
    summary: 'Coasts, borders and towns inside a box',
    access: roles,
    query: mapBox,
    reply: mapData,
  }),
};
