import { facilityRoutes } from '@mendshift/contract/facilities';
import { serve } from '#platform/http/serve';
import { loadFacility } from './load-facility';

export const routes = [
  serve(facilityRoutes.getFacility, ({ caller }, { db, clock }) =>
    loadFacility(db, caller.id, clock.now()),
  ),
];
