import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

/** Mild words, and words in the names of places and wildlife, such as Hooker Valley, Washdyke and tomtit. */
const ALLOWED_PHRASES = new Set(
  'arse ass bollocks boob chink cock cum dick dyke hooker piss prick pussy scat sex tit turd'.split(' '),
);
/** Insults that contain an allowed phrase. */
const ADDED_PATTERNS = 'arsehole asshole cocksuck dickhead'.split(' ');
/** Ordinary words that contain a refused phrase. */
const ALLOWED_WORDS =
  'fagan fagin fagus fanal fukuoka fukushima gorgy jillianalma penisula rapeseed retardant shiitake'.split(
    ' ',
  );
/** Parts of personal names that contain a refused phrase, as in Anushka and Supaporn. */
const ALLOWED_NAME_PARTS =
  'analia analis annal anush aporn dikshit fagund fukuda fukui iporn pornchai pornthip semenov shital'.split(
    ' ',
  );

/** Te reo Māori has only open syllables. Two refused four-letter words do too, so five letters are required. */
const MAORI_WORD_PATTERN = /^(?=.{5})((ng|wh|[hkmnprtw])?[aeiouāēīōū])+$/i;

let matcher: RegExpMatcher | undefined;

function createMatcher(): RegExpMatcher {
  const dataset = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => ALLOWED_PHRASES.has(metadata?.originalWord ?? ''));
  ADDED_PATTERNS.forEach((pattern) =>
    dataset.addPhrase((phrase) => phrase.addPattern(parseRawPattern(pattern))),
  );
  const { blacklistedTerms, whitelistedTerms = [] } = dataset.build();
  return new RegExpMatcher({
    ...englishRecommendedTransformers,
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_WORDS, ...ALLOWED_NAME_PARTS],
  });
}

/** Returns the first abusive or obscene part of `text`, or undefined. */
export function findAbusiveText(text: string): string | undefined {
  matcher ??= createMatcher();
  const checkedText = text
    .normalize()
    .replace(/\p{L}+/gu, (word) => (MAORI_WORD_PATTERN.test(word) ? '.' : word));
  const [match] = matcher.getAllMatches(checkedText, true);
  return match && checkedText.slice(match.startIndex, match.endIndex + 1);
}
