import { isHttpsUrl, type PhotoCredit } from '@fantail/domain';
import { parseFragment, type DefaultTreeAdapterMap } from 'parse5';
import { array, object, string } from 'yup';

const MAX_AUTHOR_LENGTH = 200;
const PUBLIC_DOMAIN_PATTERN = /^(CC0|Public domain|PD\b|No restrictions|Copyrighted free use)/i;
/** Excludes the NonCommercial and NoDerivatives variants. */
const ATTRIBUTION_LICENSE_PATTERN = /^(CC[ -]BY(-SA)?([ -]\d|$)|Attribution$|FAL$)/i;

const metadataField = object({ value: string().default('') });
const imageInfoSchema = object({
  thumburl: string(),
  descriptionurl: string().default(''),
  extmetadata: object({
    Artist: metadataField,
    Attribution: metadataField,
    LicenseShortName: metadataField,
    LicenseUrl: metadataField,
    NonFree: metadataField,
  }),
});
const pageSchema = object({ imageinfo: array(imageInfoSchema).default([]) });
const bodySchema = object({ error: object({ info: string() }), query: object({ pages: object() }) });

export type CommonsLookup = { imageUrl: string; credit: PhotoCredit } | { skipReason: string };

function getVisibleText(node: DefaultTreeAdapterMap['node']): string {
  if ('value' in node) return node.value;
  if (node.nodeName === 'br') return ' ';
  const isHidden =
    'attrs' in node &&
    node.attrs.some(({ name, value }) => name === 'style' && /display:\s*none/.test(value));
  if (isHidden || !('childNodes' in node) || ['style', 'script'].includes(node.nodeName)) return '';
  return node.childNodes.map(getVisibleText).join('');
}

function convertHtmlToText(html: string): string {
  return getVisibleText(parseFragment(html)).replace(/\s+/g, ' ').trim();
}

function convertToHttpsUrl(url: string): string | null {
  const httpsUrl = url.replace(/^(http:)?\/\//, 'https://');
  return isHttpsUrl(httpsUrl) ? httpsUrl : null;
}

/** Reads the response to an `imageinfo` query for one title. */
export function parseImageInfo(body: unknown): CommonsLookup {
  const { error, query } = bodySchema.validateSync(body);
  if (error.info) throw new Error(`The Commons API returned an error: ${error.info}`);
  const [imageInfo] = pageSchema.validateSync(Object.values(query.pages ?? {})[0]).imageinfo;
  if (!imageInfo?.thumburl) return { skipReason: 'missing on Commons' };

  const { Artist, Attribution, LicenseShortName, LicenseUrl, NonFree } = imageInfo.extmetadata;
  const licenseName = convertHtmlToText(LicenseShortName.value);
  const isPublicDomain = PUBLIC_DOMAIN_PATTERN.test(licenseName);
  const isFree =
    (isPublicDomain || ATTRIBUTION_LICENSE_PATTERN.test(licenseName)) && !/^(true|1)$/i.test(NonFree.value);
  if (!isFree) return { skipReason: `licence "${licenseName}" is not an accepted free licence` };

  // `Attribution` is the credit line that the licensor requires, so it takes precedence.
  const author = convertHtmlToText(Attribution.value) || convertHtmlToText(Artist.value);
  if (!author && !isPublicDomain) return { skipReason: 'the licence requires an author and none is named' };
  return {
    imageUrl: imageInfo.thumburl,
    credit: {
      author: author.slice(0, MAX_AUTHOR_LENGTH) || 'Unknown author',
      licenseName,
      licenseUrl: convertToHttpsUrl(LicenseUrl.value),
      sourceUrl: convertToHttpsUrl(imageInfo.descriptionurl),
    },
  };
}
