import { getTripRoute } from './tripRoute';

function createVisitedPlace(name: string, firstVisitedAt: string, lastVisitedAt = firstVisitedAt) {
  const details = { region: '', summary: '', illustrationId: '', lat: 0, lng: 0, isNationalPark: false };
  return { id: name, name, firstVisitedAt, lastVisitedAt, ...details };
}

test('closes the route of a round trip', () => {
  const places = [
    createVisitedPlace('Nelson', '2027-01-01', '2027-01-09'),
    createVisitedPlace('Picton', '2027-01-04'),
  ];

  expect(getTripRoute(places).map((place) => place.name)).toEqual(['Nelson', 'Picton', 'Nelson']);
});
