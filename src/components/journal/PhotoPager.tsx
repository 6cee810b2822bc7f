import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { ZoomView } from '~/components/ui/ZoomView';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { usePhotoUri } from '~/hooks/usePhotoUri';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { useZoom } from '~/hooks/useZoom';
import { t } from '~/i18n';
import type { PhotoSelection } from '~/types/photos';

import { MissingPhoto } from './MissingPhoto';

type PagerPhoto = PhotoSelection & { caption: string | null };

interface PhotoPageProps {
  photo: PagerPhoto;
  onLoad(aspectRatio: number): void;
}

function PhotoPage({ photo, onLoad }: PhotoPageProps): ReactNode {
  const uri = usePhotoUri(photo);
  if (uri === null) return <MissingPhoto />;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={photo.caption ?? t('journal.type.photo')}
      contentFit="contain"
      cachePolicy="none"
      // A picked original can exceed Android's bitmap size limit. A stored photo is already resized.
      allowDownscaling={photo.kind === 'picked'}
      style={{ flex: 1 }}
      onLoad={({ source }) => onLoad(source.width / source.height)}
    />
  );
}

interface PhotoPagerProps {
  /** The order is fixed while the component is mounted. */
  photos: PagerPhoto[];
  initialIndex?: number;
  onChangeIndex?(index: number): void;
}

/** Full-screen photos. A horizontal drag changes the page, or pans a zoomed photo. */
export function PhotoPager({
  photos,
  initialIndex = 0,
  onChangeIndex,
}: PhotoPagerProps): ReactNode {
  const width = useScreenWidth();
  const { height, onLayout } = useLayoutSize();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number | undefined>>({});
  const zoom = useZoom(width, height, null, aspectRatios[pageIndex]);

  function updatePageIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    // An overscroll on iOS can give an index outside `photos`.
    if (index === pageIndex || !photos[index]) return;
    setPageIndex(index);
    onChangeIndex?.(index);
  }

  return (
    <View testID="photo-viewport" className="flex-1" onLayout={onLayout}>
      <ZoomView zoom={zoom}>
        <FlatList
          // A new width, as when a phone unfolds, invalidates the scroll offset.
          key={width}
          testID="photo-pager"
          horizontal
          pagingEnabled
          scrollEnabled={zoom.level === 'min'}
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={pageIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
          onScroll={updatePageIndex}
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>
              <PhotoPage
                photo={item}
                onLoad={(ratio) => setAspectRatios((ratios) => ({ ...ratios, [index]: ratio }))}
              />
            </View>
          )}
        />
      </ZoomView>
    </View>
  );
}
