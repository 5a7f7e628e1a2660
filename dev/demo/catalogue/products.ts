import { AGGREGATE_PRODUCTS } from './aggregates';
import { BLOCK_PRODUCTS } from './blocks';
import { CEMENT_PRODUCTS } from './cement';
import { ELECTRICAL_PRODUCTS } from './electrical';
import { INSULATION_PRODUCTS } from './insulation';
import { OTHER_PRODUCTS } from './other';
import { PAINT_PRODUCTS } from './paint';
import { PLUMBING_PRODUCTS } from './plumbing';
import { STEEL_PRODUCTS } from './steel';
import { TILE_PRODUCTS } from './tiles';
import { TIMBER_PRODUCTS } from './timber';
import { TOOL_PRODUCTS } from './tools';

/** In the order in which the app lists them. */
export const DEMO_PRODUCTS = [
  ...CEMENT_PRODUCTS,
  ...STEEL_PRODUCTS,
  ...BLOCK_PRODUCTS,
  ...AGGREGATE_PRODUCTS,
  ...TILE_PRODUCTS,
  ...TIMBER_PRODUCTS,
  ...PAINT_PRODUCTS,
  ...PLUMBING_PRODUCTS,
  ...ELECTRICAL_PRODUCTS,
  ...INSULATION_PRODUCTS,
  ...TOOL_PRODUCTS,
  ...OTHER_PRODUCTS,
];
