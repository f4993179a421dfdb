import { z } from 'zod';
import { defineRoute, idParams, pageOf, pageQuery } from '../core';
import { preferencesBody } from '../preferences';
import { feedFilters, feedQuery, originQuery } from './feed-query';
import {
  feedCount,
  feedPin,
  feedShift,
  feedSummary,
  shiftDetail,
  suggestion,
} from './feed-replies';

const access = ['clinician'] as const;

/** Her profile gives the discipline and home, and her bookings take hours out of her week. */
const reads = ['feed', 'account', 'applications'] as const;

export const feedRoutes = {
  listFeed: defineRoute({
    method: 'GET',
    path: '/shifts',
    summary: "Open postings for the clinician's discipline, scored for her",
    access,
    query: feedQuery,
    reply: pageOf(feedShift),
    reads,
  }),
  summarizeFeed: defineRoute({
    method: 'GET',
    path: '/shifts/summary',
    summary:
      'What stands above the feed: counts, days with fits and the origin',
    access,
    query: feedFilters,
    reply: feedSummary,
    reads,
  }),
  countFeed: defineRoute({
    method: 'GET',
    path: '/shifts/count',
    summary: 'How many postings pass some filters',
    access,
    query: feedFilters,
    reply: feedCount,
    reads,
  }),
  listPins: defineRoute({
    method: 'GET',
    path: '/shifts/pins',
    summary: 'The feed by facility, nearest first, for the map',
    access,
    query: feedFilters,
    reply: z.object({ items: z.array(feedPin) }),
    reads,
  }),
  listSuggestions: defineRoute({
    method: 'GET',
    path: '/shifts/suggestions',
    summary:
      'When few postings fit, the changes of preference that would add most',
    access,
    reply: z.object({ items: z.array(suggestion) }),
    reads,
  }),
  previewFits: defineRoute({
    method: 'POST',
    path: '/me/preferences/preview',
    summary:
      'How many open postings would fit preferences that are not yet saved',
    access,
    body: preferencesBody,
    reply: z.object({ fits: z.number(), hasHome: z.boolean() }),
  }),
  getShift: defineRoute({
    method: 'GET',
    path: '/shifts/:id',
    summary:
      'A posting with its score explained. Its own facility sees it as a clinician with no profile would',
    access: ['clinician', 'facility'],
    params: idParams,
    query: originQuery,
    reply: shiftDetail,
    reads: [...reads, 'shifts'],
  }),
  saveShift: defineRoute({
    method: 'PUT',
    path: '/shifts/:id/saved',
    summary: 'Save a posting for later',
    access,
    params: idParams,
    changes: ['feed'],
  }),
  unsaveShift: defineRoute({
    method: 'DELETE',
    path: '/shifts/:id/saved',
    summary: 'Take a posting off the saved list',
    access,
    params: idParams,
    changes: ['feed'],
  }),
  listSaved: defineRoute({
    method: 'GET',
    path: '/me/saved-shifts',
    summary:
      'Saved postings, latest saved first, including those that have closed',
    access,
    query: pageQuery,
    reply: pageOf(feedShift),
    reads,
  }),
};
