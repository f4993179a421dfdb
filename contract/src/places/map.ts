import { z } from 'zod';
import { problem, wholeNumber } from '../core';
import { point } from './address';

/** Whole degrees, so that nearby views share one cached answer and no request gives away a home. */
export const mapBox = z
  .object({
    west: wholeNumber(-180, 180),
    south: wholeNumber(-90, 90),
    east: wholeNumber(-180, 180),
    north: wholeNumber(-90, 90),
  })
  .refine((box) => box.west < box.east && box.south < box.north, {
    error: problem('map_box'),
    path: ['east'],
  });
export type MapBox = z.output<typeof mapBox>;

/** Lines or closed rings, each a list of `[lng, lat]`. */
const paths = z.array(z.array(z.tuple([z.number(), z.number()])));
export type MapPaths = z.infer<typeof paths>;

const town = point.extend({ name: z.string(), population: z.number() });
export type Town = z.infer<typeof town>;

export const mapData = z.object({
  box: z.record(z.enum(['west', 'south', 'east', 'north']), z.number()),
  land: paths,
  /** The land of the neighboring countries. */
  abroad: paths,
  lakes: paths,
  stateLines: paths,
  countyLines: paths,
  /** Largest first. */
  towns: z.array(town),
});
export type MapData = z.infer<typeof mapData>;
