import fc from 'fast-check';
import {
  bundledCatalog,
  createPlaceItem,
  getTown,
  getWaypoints,
  planItems,
  roadGraph,
} from '../../../test/support/routePlans';
import { getNewZealandDate } from '../common';

const ALL_ITEMS = bundledCatalog.places.flatMap(({ slug, activities }) => [
  createPlaceItem(slug),
  ...activities.map(({ id }) => createPlaceItem(slug, { id, activityId: id })),
]);
const listArbitrary = fc.shuffledSubarray(ALL_ITEMS, { minLength: 1, maxLength: 25 });
const optionsArbitrary = fc.record({
  start: fc.constantFrom(...roadGraph.nodes),
  end: fc.constantFrom(...roadGraph.nodes),
  endKind: fc.constantFrom('roundTrip', 'lastStop', 'location'),
  startDate: fc.constantFrom('2027-01-11', '2027-04-02', '2027-06-21', '2027-09-24'),
  drivingHoursPerDay: fc.integer({ min: 2, max: 10 }),
  vehicle: fc.constantFrom('car', 'campervan'),
});

function checkRandomPlans(checkPlan, fixedOptions = {}) {
  fc.assert(
    fc.property(listArbitrary, optionsArbitrary, (items, options) => {
      checkPlan(planItems(items, { ...options, ...fixedOptions }), items, options);
    }),
    { seed: 2027, numRuns: 100 },
  );
}

test('visits every stop once', () => {
  checkRandomPlans((plan, items) => {
    const visitedIds = getWaypoints(plan, 'stop').map(({ stop }) => stop.placeId);

    expect(visitedIds.sort()).toEqual([...new Set(items.map((item) => item.placeId))].sort());
  });
});

test('keeps every day within the driving limit', () => {
  checkRandomPlans((plan, _items, { drivingHoursPerDay }) => {
    expect(Math.max(...plan.days.map((day) => day.drivingMinutes))).toBeLessThanOrEqual(
      drivingHoursPerDay * 60,
    );
  });
});

test('starts each segment where the previous one ended', () => {
  checkRandomPlans((plan) => {
    const segments = getWaypoints(plan, 'stop', 'overnight', 'finish').flatMap(
      (waypoint) => waypoint.segments,
    );

    expect(segments.slice(1).map(({ origin }) => origin.name)).toEqual(
      segments.slice(0, -1).map(({ destination }) => destination.name),
    );
  });
});

test('schedules the whole of every visit', () => {
  checkRandomPlans((plan) => {
    const stayMinutes = getWaypoints(plan, 'stop', 'stay').reduce(
      (total, visit) => total + visit.stayMinutes,
      0,
    );

    expect(stayMinutes).toBe(plan.stops.reduce((total, stop) => total + stop.visitMinutes, 0));
  });
});

test('ends every day before midnight', () => {
  checkRandomPlans(({ days }) => {
    const endDates = days.map(({ waypoints }) => getNewZealandDate(waypoints.at(-1).arrivalTime));

    expect(endDates).toEqual(days.map((day) => day.date));
  });
});

test('gives the same order whatever the order of the list', () => {
  checkRandomPlans((plan, items, options) => {
    const reversedListPlan = planItems(items.toReversed(), options);

    expect(reversedListPlan.stops.map((stop) => stop.name)).toEqual(plan.stops.map((stop) => stop.name));
  });
});

test('crosses Cook Strait once from Auckland to Queenstown', () => {
  checkRandomPlans(
    ({ segments }) => {
      expect(segments.filter(({ serviceName }) => serviceName === 'Cook Strait ferry')).toHaveLength(1);
    },
    { start: getTown('Auckland'), endKind: 'location', end: getTown('Queenstown') },
  );
});
