import { layoutLabels } from './layoutLabels';

const VIEWPORT = { width: 300, height: 300 };

function createCandidate(name, x, y) {
  return { name, anchor: { x, y }, width: 60, height: 14, gaps: [6, 20] };
}

test('puts a label to the right of its anchor', () => {
  const [label] = layoutLabels([createCandidate('Nelson', 100, 100)], [], VIEWPORT);

  expect(label).toMatchObject({ side: 'right', frame: { x: 6, y: -7 } });
});

test('moves a label to the left at the right edge of the viewport', () => {
  expect(layoutLabels([createCandidate('Napier', 280, 100)], [], VIEWPORT)[0].side).toBe('left');
});

test('uses a wider gap to clear a marker that covers the anchor', () => {
  const marker = { x: 86, y: 86, width: 28, height: 28 };

  expect(layoutLabels([createCandidate('Nelson', 100, 100)], [marker], VIEWPORT)[0].frame.x).toBe(20);
});

test('omits a label whose anchor is under an earlier label', () => {
  const candidates = [createCandidate('Queenstown', 100, 100), createCandidate('Frankton', 120, 102)];

  expect(layoutLabels(candidates, [], VIEWPORT).map((label) => label.name)).toEqual(['Queenstown']);
});

test('omits a label that has no free side', () => {
  expect(
    layoutLabels([createCandidate('Nelson', 100, 100)], [{ x: 0, y: 0, ...VIEWPORT }], VIEWPORT),
  ).toEqual([]);
});
