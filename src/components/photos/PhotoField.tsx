import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { usePhotoInput } from '../../hooks/photos/usePhotoInput';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { LocalPhoto } from './LocalPhoto';

const COLUMN_COUNT = 4;
const TILE_GAP = 10;
const MIN_TILE_SIZE = 56;
const MAX_TILE_SIZE = 110;

interface PhotoFieldProps {
  paths: string[];
  onChange: (paths: string[]) => void;
  /** See `usePhotoInput`. */
  directory: string;
  maxCount: number;
  label?: string;
  /** A validation error of the form. */
  errorMessage?: string;
  /** Draws a thumbnail, for a form in which some entries of `paths` are not local files. */
  renderPhoto?: (path: string) => ReactNode;
}

export function PhotoField({
  paths,
  onChange,
  directory,
  maxCount,
  label,
  errorMessage,
  renderPhoto,
}: PhotoFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [gridWidth, setGridWidth] = useState(0);
  const { openCamera, openGallery, isProcessing, errorMessages } = usePhotoInput({
    directory,
    maxCount: maxCount - paths.length,
    onAdd: (addedPaths) => onChange([...paths, ...addedPaths]),
  });

  const columnWidth = Math.floor((gridWidth - TILE_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  const tileSize = Math.min(MAX_TILE_SIZE, Math.max(MIN_TILE_SIZE, columnWidth));
  const tileStyle = [styles.tile, { width: tileSize, height: tileSize }];
  const sources = [
    { name: 'Camera', iconName: 'camera', openSource: openCamera },
    { name: 'Gallery', iconName: 'images', openSource: openGallery },
  ] as const;

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText role="heading" variant={maxCount > 1 ? 'section' : 'label'} style={styles.label}>
          {label ?? (maxCount > 1 ? 'Photos' : 'Photo')}
        </AppText>
        {maxCount > 1 && (
          <AppText variant="secondary" color="textSecondary">{`${paths.length} of ${maxCount}`}</AppText>
        )}
      </View>
      <View style={styles.grid} onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
        {paths.map((path, index) => (
          <View key={path} style={tileStyle}>
            {renderPhoto?.(path) ?? <LocalPhoto path={path} accessibilityLabel={`Photo ${index + 1}`} />}
            <IconButton
              iconName="close"
              accessibilityLabel={`Remove photo ${index + 1}`}
              variant="overlay"
              size={26}
              onPress={() => onChange(paths.toSpliced(index, 1))}
              style={styles.removeButton}
            />
          </View>
        ))}
        {isProcessing && (
          <View accessible role="progressbar" aria-label="Adding photos" style={tileStyle}>
            <ActivityIndicator color={colors.primary} />
          </View>
        )}
        {!isProcessing &&
          paths.length < maxCount &&
          sources.map(({ name, iconName, openSource }) => (
            <Touchable key={name} aria-label={name} onPress={openSource} style={tileStyle}>
              <Icon name={iconName} size={22} color="primaryText" />
              <AppText variant="pill" color="primaryText" maxFontSizeMultiplier={1.2}>
                {name}
              </AppText>
            </Touchable>
          ))}
      </View>
      {errorMessages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: 4,
  },
}));
