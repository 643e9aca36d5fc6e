import { getPlace } from '../../../dev/seed/getPlace';
import {
  createPlaceItem,
  createPlanOptions,
  createStops,
  getTown,
  getWaypoints,
  planItems,
  roadGraph,
} from '../../../test/support/routePlans';
import { getParkingPoint, getPlannedItemIds } from './planQueries';
import { planRoute } from './planRoute';
import { DEFAULT_ROUTE_PLAN_SETTINGS, resolveRoutePlanOptions } from './routePlanSettings';

const getNames = (locations) => locations.map((location) => location.name);
const getPointNames = (plan, kind) => getWaypoints(plan, kind).map((waypoint) => waypoint.point.name);

describe('order', () => {
  test('visits stops in the quickest order', () => {
    const plan = planItems(['wellington', 'hamilton', 'kaikoura', 'taupo']);

    expect(getNames(plan.stops)).toEqual(['Hamilton', 'Taupō', 'Wellington', 'Kaikōura']);
  });

  test.each([
    ['roundTrip', ['Auckland']],
    ['location', ['Napier']],
    ['lastStop', []],
  ])('finishes a "%s" plan at %j', (endKind, expectedNames) => {
    const plan = planItems(['taupo'], { endKind, end: getTown('Napier') });

    expect(getPointNames(plan, 'finish')).toEqual(expectedNames);
  });

  test('skips an excluded stop', () => {
    const plan = planItems(['hamilton', 'taupo'], { excludedPlaceIds: [getPlace('taupo').id] });

    expect(getNames(plan.stops)).toEqual(['Hamilton']);
  });

  test('lists an unreachable stop and gives it no time', () => {
    const stop = { ...createStops(['piha'])[0], name: 'Pitt Island', lat: -44.28, lng: -176.22 };

    const plan = planRoute(roadGraph, [stop], createPlanOptions());

    expect(plan).toMatchObject({ stops: [], unreachableStops: [stop], durationMinutes: 0 });
  });

  test('puts items outside the plan after the planned ones', () => {
    const items = ['piha', 'taupo', 'hamilton'].map((slug) => createPlaceItem(slug, { id: slug }));

    expect(getPlannedItemIds(planItems(['taupo', 'hamilton']), items)).toEqual(['hamilton', 'taupo', 'piha']);
  });
});

describe('days', () => {
  test('names an overnight town when a leg exceeds a day', () => {
    const plan = planItems(['sumner'], { start: getTown('Picton'), drivingHoursPerDay: 3 });

    expect(getPointNames(plan, 'overnight')).toEqual(['Kaikōura']);
    expect(plan.days.map((day) => day.date)).toEqual(['2027-01-11', '2027-01-12']);
  });

  test('moves a long walk to the morning after a long drive', () => {
    const [visit] = getWaypoints(planItems(['mount-tongariro']), 'stop');

    expect(visit.arrivalTime).toEqual(new Date('2027-01-12T09:00+13:00'));
  });

  test('gives a three-day walk three days', () => {
    const walk = getPlace('lake-waikaremoana').activities.find(
      ({ durationMinutes }) => durationMinutes === 4320,
    );
    const item = createPlaceItem('lake-waikaremoana', { activityId: walk.id });

    const plan = planItems([item], { start: getTown('Waikaremoana') });

    expect(getWaypoints(plan, 'stop', 'stay').map((waypoint) => waypoint.stayMinutes)).toEqual([
      600, 600, 600,
    ]);
  });

  test('stops in the last town when the day cannot also cover the way back from a road end', () => {
    const options = { start: getTown('Whangārei'), endKind: 'roundTrip', drivingHoursPerDay: 4 };

    expect(getPointNames(planItems(['cape-reinga'], options), 'overnight')[0]).toBe('Pukenui');
  });

  test.each([
    ['car', 25, 295],
    ['campervan', 30, 300],
  ])('times the drive but not the ferry for a %s', (vehicle, drivingMinutes, durationMinutes) => {
    const plan = planItems(['blenheim'], { start: getTown('Wellington'), vehicle });

    expect(plan).toMatchObject({ drivingMinutes, durationMinutes });
  });

  test.each([
    ['2027-06-21', true],
    ['2027-12-21', false],
  ])('on %s, marks an evening arrival as after sunset: %s', (startDate, isAfterSunset) => {
    const plan = planItems(['akaroa'], { start: getTown('Kaiapoi'), endKind: 'roundTrip', startDate });

    expect(getWaypoints(plan, 'finish')).toMatchObject([{ isAfterSunset }]);
  });
});

test.each([
  ['oban', 'Bluff'],
  ['blue-pools', 'Blue Pools'],
  ['rangitoto-island', 'Auckland'],
])('parks the vehicle for %s at %s', (slug, expectedName) => {
  const [stop] = createStops([slug]);

  expect(getParkingPoint(roadGraph, stop).name).toBe(expectedName);
});

describe('default settings', () => {
  const stops = createStops(['milford-sound', 'wanaka']);
  const options = resolveRoutePlanOptions(roadGraph, DEFAULT_ROUTE_PLAN_SETTINGS, stops, '2027-02-01');

  test('start at the nearest international airport city', () => {
    expect(options.start.name).toBe('Queenstown');
  });

  test('start today', () => {
    expect(options.startDate).toBe('2027-02-01');
  });
});
