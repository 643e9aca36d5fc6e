import { formatNewZealandDate, getStampTitle, type PassportStamp } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Text, TextPath } from 'react-native-svg';
import { FONT_FAMILIES, RADII } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useIllustrationId } from '../../hooks/catalog/useIllustrationId';
import { Illustration } from '../places/Illustration';

const STAMP_COLORS = [
  '#7a4fd0',
  '#c7441f',
  '#1d8549',
  '#0b8384',
  '#8a5a2b',
  '#1279bd',
  '#b52d60',
  '#5b2a86',
  '#5c7a1a',
  '#3b5fd9',
  '#a86300',
  '#24477f',
  '#a03a9c',
];
const SCALLOP_COUNT = 36;
const TITLE_FONT_SIZE = 10;
/** A longer title is set in a smaller font, so that it stays on the upper half of the rim. */
const MAX_FULL_SIZE_TITLE_LENGTH = 13;

const SCALLOP_POINTS = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (index / SCALLOP_COUNT) * 2 * Math.PI;
  return `${(50 + 47.2 * Math.cos(angle)).toFixed(2)} ${(50 + 47.2 * Math.sin(angle)).toFixed(2)}`;
});
const EDGE_PATH = `M${SCALLOP_POINTS.join('A4.6 4.6 0 0 1 ')}Z`;

/** A round stamp that fills the width of its parent. It is decorative, so the parent provides the label. */
export function ParkStamp({ park, visitedAt }: PassportStamp) {
  const { colors } = useTheme();
  const illustrationId = useIllustrationId(park);
  const parkIndex = useCatalog().nationalParks.findIndex(({ id }) => id === park.id);
  const title = getStampTitle(park.name).toUpperCase();
  const caption = visitedAt ? formatNewZealandDate(visitedAt).toUpperCase() : 'NATIONAL PARK';
  const textProps = {
    fill: visitedAt ? colors.onAccent : colors.textSecondary,
    fontFamily: FONT_FAMILIES.extraBold,
    textAnchor: 'middle',
    letterSpacing: 0.4,
  } as const;

  return (
    <View aria-hidden style={styles.stamp}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <Path id="upperArc" d="M17.1 62A35 35 0 1 1 82.9 62" />
          <Path id="lowerArc" d="M8.5 50A41.5 41.5 0 0 0 91.5 50" />
        </Defs>
        <Path
          d={EDGE_PATH}
          fill={visitedAt ? STAMP_COLORS[parkIndex % STAMP_COLORS.length] : colors.border}
        />
        <Circle cx={50} cy={50} r={31.5} fill={visitedAt ? colors.onAccent : colors.surface} />
        <Text
          {...textProps}
          fontSize={TITLE_FONT_SIZE * Math.min(1, MAX_FULL_SIZE_TITLE_LENGTH / title.length) ** 0.6}
        >
          <TextPath href="#upperArc" startOffset="50%">
            {title}
          </TextPath>
        </Text>
        <Text {...textProps} fontSize={visitedAt ? 8.5 : 7}>
          <TextPath href="#lowerArc" startOffset="50%">
            {caption}
          </TextPath>
        </Text>
      </Svg>
      <View style={[styles.picture, !visitedAt && styles.unvisitedPicture]}>
        <Illustration illustrationId={illustrationId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { width: '100%', aspectRatio: 1 },
  picture: {
    position: 'absolute',
    top: '20%',
    left: '20%',
    width: '60%',
    height: '60%',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  unvisitedPicture: { opacity: 0.25 },
});
