import type { ComponentType } from 'react';
import type { Position } from '../utils/flying/model';

export type TileMapComponent = ComponentType<{ stops: Position[] }>;

/** A phone build that is given a Mapbox token gets MapboxTileMap in place of this file: see metro.config.js. */
export const TileMap = null as TileMapComponent | null;
