import createIconSet from '@expo/vector-icons/createIconSet';
import featherGlyphs from '../assets/fonts/Feather.json';
import ioniconsGlyphs from '../assets/fonts/Ionicons.json';

// These fonts hold only the icons that the source names. After naming a new icon, run `npm run fonts`.
export const Feather = createIconSet(featherGlyphs, 'FantailFeather', require('../assets/fonts/Feather.ttf'));
export const Ionicons = createIconSet(
  ioniconsGlyphs,
  'FantailIonicons',
  require('../assets/fonts/Ionicons.ttf'),
);
