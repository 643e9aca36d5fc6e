export { emptySchema, FUNCTIONS_REGION, type CallableContract, type Validator } from './callableContract';
export { createShallowArraySchema, createShallowSchema } from './createShallowSchema';
export { calculateBearingDegrees, calculateDistanceKm } from './distance';
export {
  coordinatesSchema,
  dateField,
  dateTimeField,
  httpsUrlField,
  isHttpsUrl,
  revisionField,
  uidField,
  uuidField,
  type Coordinates,
} from './fields';
export { formatAge, formatElapsedTime } from './formatAge';
export {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  formatDayAndMonth,
  formatNewZealandDate,
  formatNewZealandTime,
  formatWeekday,
  getNewZealandDate,
  getNewZealandInstant,
  getNewZealandMonth,
  MONTH_NAMES,
} from './newZealandTime';
export { getNextRevision } from './revision';
export { calculateSunTimes, type SunTimes } from './sunTimes';
