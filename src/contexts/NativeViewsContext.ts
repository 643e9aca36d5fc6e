import { createContext, use, type ComponentType } from 'react';
import type { ArticleViewProps } from '../components/article/NativeArticleView';
import type { CameraViewfinderProps } from '../components/camera/NativeCameraViewfinder';
import type { DatePickerProps } from '../components/common/NativeDatePicker';
import type { TileMapProps } from '../components/map/NativeTileMap';

/** The components that wrap a native view. An entry point passes them in. */
export interface NativeViews {
  ArticleView: ComponentType<ArticleViewProps>;
  CameraViewfinder: ComponentType<CameraViewfinderProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TileMap: ComponentType<TileMapProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = use(NativeViewsContext);
  if (!nativeViews) throw new Error('useNativeViews requires a NativeViewsContext ancestor');
  return nativeViews;
}
