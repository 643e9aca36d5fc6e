import { createPlaceTarget, type Place } from '@fantail/domain';
import { BottomBar } from '../common/BottomBar';
import { Notice } from '../common/Notice';
import { ListButtons } from '../myList/ListButtons';

export function PlaceBottomBar({ place, isPreview }: { place: Place; isPreview: boolean }) {
  return (
    <BottomBar>
      {isPreview ? (
        <Notice
          tone="info"
          iconName="eye"
          title="Preview"
          message="Weather and posts appear once it’s published."
        />
      ) : (
        <ListButtons target={createPlaceTarget(place)} />
      )}
    </BottomBar>
  );
}
