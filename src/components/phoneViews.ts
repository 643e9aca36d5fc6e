import type { NativeViews } from '../contexts/NativeViewsContext';
import { NativeArticleView } from './article/NativeArticleView';
import { NativeCameraViewfinder } from './camera/NativeCameraViewfinder';
import { NativeDatePicker } from './common/NativeDatePicker';
import { NativeTileMap } from './map/NativeTileMap';

/** With inline requires, each getter evaluates its library on first use instead of at launch. */
export const PHONE_VIEWS: NativeViews = {
  get ArticleView() {
    return NativeArticleView;
  },
  get CameraViewfinder() {
    return NativeCameraViewfinder;
  },
  get DatePicker() {
    return NativeDatePicker;
  },
  get TileMap() {
    return NativeTileMap;
  },
};
