import type { NativeViews } from '../contexts/NativeViewsContext';
import { NativeArticleView } from './article/NativeArticleView';
import { NativeCameraViewfinder } from './camera/NativeCameraViewfinder';
import { NativeDatePicker } from './common/NativeDatePicker';
import { NativeTileMap } from './map/NativeTileMap';

export const PHONE_VIEWS: NativeViews = {
  ArticleView: NativeArticleView,
  CameraViewfinder: NativeCameraViewfinder,
  DatePicker: NativeDatePicker,
  TileMap: NativeTileMap,
};
