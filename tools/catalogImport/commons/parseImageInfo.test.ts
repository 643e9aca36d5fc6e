import { createImageInfoBody } from '../../../test/support/startCommonsServer';
import { parseImageInfo } from './parseImageInfo';

function parseMetadata(metadata) {
  return parseImageInfo(createImageInfoBody(metadata, 'https://example.com/photo.jpg'));
}

test.each([
  ['<bdi><a href="//example.com" title="User:A">Ana Tester</a>\n</bdi>', 'Ana Tester'],
  ['Unknown author<span style="display: none;">Unknown author</span>', 'Unknown author'],
  ['Ana &amp; T&#363;<br>Test Studio', 'Ana & Tū Test Studio'],
])('converts the artist %j to text', (Artist, expectedAuthor) => {
  expect(parseMetadata({ Artist, LicenseShortName: 'CC BY 2.0' }).credit.author).toBe(expectedAuthor);
});

test('prefers the attribution that the licensor requires', () => {
  expect(
    parseMetadata({ Artist: 'ana42', Attribution: 'Ana Tester / Test Studio', LicenseShortName: 'CC BY 4.0' })
      .credit.author,
  ).toBe('Ana Tester / Test Studio');
});

test('credits a public domain file that has no author and no licence link', () => {
  expect(parseMetadata({ LicenseShortName: 'Public domain' }).credit).toEqual({
    author: 'Unknown author',
    licenseName: 'Public domain',
    licenseUrl: null,
    sourceUrl: 'https://example.com/source',
  });
});

test('converts an http licence link to https', () => {
  expect(
    parseMetadata({ LicenseShortName: 'CC0', LicenseUrl: 'http://example.com/zero' }).credit.licenseUrl,
  ).toBe('https://example.com/zero');
});

test.each([
  { Artist: 'Ana', LicenseShortName: 'CC BY-NC 2.0' },
  { Artist: 'Ana', LicenseShortName: 'CC BY-ND 4.0' },
  { Artist: 'Ana', LicenseShortName: 'Fair use' },
  { Artist: 'Ana', LicenseShortName: 'CC BY 4.0', NonFree: 'true' },
  { Artist: 'Ana' },
  { LicenseShortName: 'CC BY 4.0' },
])('skips a file with the metadata %j', (metadata) => {
  expect(parseMetadata(metadata)).toEqual({ skipReason: expect.stringContaining('licence') });
});

test('throws for an API error, so that the file is not reported as missing', () => {
  expect(() => parseImageInfo({ error: { code: 'ratelimited', info: 'Too many requests' } })).toThrow(
    'The Commons API returned an error: Too many requests',
  );
});
