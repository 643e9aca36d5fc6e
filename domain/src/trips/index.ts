export { applyTripWrites, getTripChanges } from './applyTripWrites';
export {
  visitedPlaceSchema,
  type SharedEvent,
  type SharedPlace,
  type SharedTrip,
  type VisitedPlace,
} from './sharedTripSchemas';
export {
  DELETE_TRIP,
  GET_SHARED_TRIP,
  ROTATE_SHARE_TOKEN,
  START_TRIP,
  STOP_TRIP,
  UPDATE_TRIP,
  type RotateShareTokenRequest,
  type SharedTripRequest,
  type StartTripRequest,
} from './tripContracts';
export { createEventTombstone, createUpdateEvent, groupEventsByDay, mergeTripEvents } from './tripEvents';
export { getTripRoute } from './tripRoute';
export {
  MAX_TRIP_EVENT_TEXT_LENGTH,
  MAX_TRIP_TITLE_LENGTH,
  tripEditSchema,
  tripEventSchema,
  tripSchema,
  tripStopSchema,
  tripTitleField,
  tripUpdateTextField,
  type Trip,
  type TripEdit,
  type TripEvent,
  type TripStop,
} from './tripSchemas';
export {
  DEFAULT_TRIP_ILLUSTRATION_ID,
  EMERGENCY_TEXT,
  formatEventTime,
  formatLastHeard,
  formatTripDate,
  getNoSignalNotice,
  getShareUrl,
  getTripDayNumber,
  NOT_SHARED_TEXT,
} from './tripText';
