import { createPlaceItem, createStops, getTown, planItems } from '../../../test/support/routePlans';
import { createListGpx, createRoutePlanGpx } from './createGpx';

function getElementNames(gpx, tagName) {
  return [...gpx.matchAll(new RegExp(`<${tagName}\\b[^>]*>\\s*<name>(.*?)<`, 'g'))].map((match) => match[1]);
}

test('writes the list as a GPX 1.1 document', () => {
  expect(createListGpx(createStops(['roys-peak']))).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Fantail" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>My Fantail list</name></metadata>
  <wpt lat="-44.674000" lon="169.072000"><name>Roys Peak</name><desc>Access: Roys Peak car park</desc></wpt>
</gpx>
`);
});

test.each([
  ['Wānaka & Hāwea', 'Wānaka &amp; Hāwea'],
  ['</desc><wpt>]]>', '&lt;/desc&gt;&lt;wpt&gt;]]&gt;'],
  ['Kiwi 🥝\u0000\u000b\ud83e', 'Kiwi 🥝'],
])('writes the note %j as well-formed text', (note, expectedText) => {
  const gpx = createListGpx(createStops([createPlaceItem('wanaka', { note })]));

  expect(gpx).toContain(`<name>Wānaka</name><desc>${expectedText}</desc>`);
});

test('numbers the waypoints of a plan in visiting order', () => {
  const gpx = createRoutePlanGpx(planItems(['taupo', 'hamilton']));

  expect(getElementNames(gpx, 'wpt')).toEqual(['1. Hamilton', '2. Taupō']);
});

test('writes a route for each day with driving', () => {
  const gpx = createRoutePlanGpx(planItems(['palmerston-north']));

  expect(getElementNames(gpx, 'rte')).toEqual(['Day 1, 11 Jan 2027', 'Day 2, 12 Jan 2027']);
});

test('ends a route at the wharf of a passenger boat', () => {
  const gpx = createRoutePlanGpx(planItems(['oban'], { start: getTown('Invercargill') }));

  expect(getElementNames(gpx, 'rtept')).toEqual(['Invercargill', 'Bluff']);
});
