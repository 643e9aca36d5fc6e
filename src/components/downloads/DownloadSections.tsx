import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useDownloadPacks } from '../../hooks/downloads/useDownloadPacks';
import { usePhotoIndex } from '../../hooks/downloads/usePhotoIndex';
import type { DownloadPack } from '../../services/downloads/downloadPacks';
import { selectPackPhotos } from '../../services/photoCache/photoIndex';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { PackCard } from './PackCard';
import { StorageSummary } from './StorageSummary';
import { ViewedPhotosRow } from './ViewedPhotosRow';

export function DownloadSections() {
  const index = usePhotoIndex();
  const isOnline = useIsOnline();
  const { listPack, regionPacks } = useDownloadPacks();

  if (!index) return <Skeleton heights={[96, 76, 76, 76]} accessibilityLabel="Loading downloads" />;

  // A pack that has become empty stays listed while it has files, so that they can be deleted.
  const hasFiles = ({ id }: DownloadPack) => selectPackPhotos(index, id).length > 0;

  return (
    <>
      <StorageSummary index={index} />
      {!isOnline && (
        <Notice tone="neutral" iconName="cloud-offline" message="You’re offline. Connect to download more." />
      )}
      <SectionHeader title="Your list" subtitle="Photos and the latest weather" iconName="bookmark" />
      {listPack.placeIds.length > 0 || hasFiles(listPack) ? (
        <PackCard pack={listPack} />
      ) : (
        <Notice
          tone="info"
          iconName="information-circle"
          message="Add places to My List, then download them here."
        />
      )}
      <SectionHeader title="Regions" subtitle="North to south" iconName="map" />
      {regionPacks
        .filter((pack) => pack.photoUrls.length > 0 || hasFiles(pack))
        .map((pack) => (
          <PackCard key={pack.id} pack={pack} />
        ))}
      <ViewedPhotosRow index={index} />
    </>
  );
}
