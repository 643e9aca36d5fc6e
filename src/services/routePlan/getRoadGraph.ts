import { createRoadGraph } from '@fantail/domain';
import memoizeOne from 'memoize-one';
import roadNetwork from '../../../content/roads.json';

/** Builds the graph on first use, so that it adds nothing to the launch time. */
export const getRoadGraph = memoizeOne(() => createRoadGraph(roadNetwork));
