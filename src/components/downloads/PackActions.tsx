import { StyleSheet, View } from 'react-native';
import type { PackDownload } from '../../hooks/downloads/usePackDownload';
import { LIST_PACK_ID, type DownloadPack } from '../../services/downloads/downloadPacks';
import { IconButton } from '../common/IconButton';

interface PackActionsProps {
  pack: DownloadPack;
  download: PackDownload;
}

export function PackActions({ pack, download }: PackActionsProps) {
  const { storedCount, totalCount, storedByteCount } = download.progress;
  const hasMissingPhotos = storedCount < totalCount;

  if (download.run?.status === 'running')
    return (
      <IconButton
        iconName="stop"
        accessibilityLabel={`Cancel ${pack.title}`}
        onPress={download.cancelDownload}
      />
    );

  return (
    <View style={styles.row}>
      {storedByteCount > 0 && (
        <IconButton
          iconName="trash-outline"
          accessibilityLabel={`Delete ${pack.title}`}
          variant="plain"
          color="textSecondary"
          onPress={download.deleteDownload}
        />
      )}
      {hasMissingPhotos && (
        <IconButton
          iconName={storedCount === 0 ? 'arrow-down' : 'play'}
          accessibilityLabel={`${storedCount === 0 ? 'Download' : 'Resume'} ${pack.title}`}
          onPress={download.startDownload}
        />
      )}
      {!hasMissingPhotos && pack.id === LIST_PACK_ID && pack.placeIds.length > 0 && (
        <IconButton
          iconName="refresh"
          accessibilityLabel="Update the weather"
          onPress={download.startDownload}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
