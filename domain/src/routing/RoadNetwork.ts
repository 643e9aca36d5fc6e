import type { NamedCoordinates } from '../catalog';
import type { Coordinates } from '../common';

/** `boundary` is a coarse polygon that also encloses the island's inshore water. */
interface Island {
  name: string;
  boundary: Coordinates[];
}

export interface RoutePoint extends NamedCoordinates {
  hasLodging: boolean;
}

/** An undirected edge between two node names. `name` and `checkInMinutes` are set for a ferry or a boat. */
export interface RoadEdge {
  from: string;
  to: string;
  km: number;
  minutes: number;
  mode: string;
  name?: string;
  checkInMinutes?: number;
  /** Intermediate points of the drawn line, in order from `from` to `to`. */
  via?: Coordinates[];
}

/** Routes a place to `nodeName` for as long as its access point is the gateway town `accessPointName`. */
export interface RoadEnd {
  placeSlug: string;
  accessPointName: string;
  nodeName: string;
  /** The part of the place's visit time that is travel beyond the gateway town. */
  includedTravelMinutes: number;
}

/** The content of `content/roads.json`. */
export interface RoadNetwork {
  /** A small island precedes the main island whose boundary encloses it. */
  islands: Island[];
  nodes: (RoutePoint & { island: string })[];
  edges: RoadEdge[];
  roadEnds: RoadEnd[];
}
