import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/icon-button';
import { ModalLayer } from '@/components/ui/modal-layer';
import { colors, spacing } from '@/lib/theme';

import { FullScreenFrame } from './full-screen-frame';
import { PhotoImage } from './photo-image';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  uris: string[];
  /** The photo to open at, or null while the viewer is closed. */
  index: number | null;
  isSensitive?: boolean;
  onClose(): void;
}

export function PhotoViewer({ index, ...props }: PhotoViewerProps) {
  return (
    <ModalLayer isOpen={index !== null} onClose={props.onClose}>
      {index !== null && <PhotoPager {...props} initialIndex={index} />}
    </ModalLayer>
  );
}

function PhotoPager({
  uris,
  initialIndex,
  isSensitive,
  onClose,
}: Omit<PhotoViewerProps, 'index'> & { initialIndex: number }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const formatPosition = (index: number) =>
    t('photos.position', { number: index + 1, total: uris.length });

  function showPhoto(index: number) {
    setCurrentIndex(index);
    setZoomedIndex(null);
    scrollRef.current?.scrollTo({ x: index * width, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  return (
    <FullScreenFrame title={formatPosition(currentIndex)} onClose={onClose}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedIndex === null}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={() => showPhoto(currentIndex)}
      >
        {uris.map((uri, index) => (
          <View
            key={index}
            aria-hidden={index !== currentIndex}
            style={{ width, height: pageHeight }}
          >
            {/* Only neighbours are mounted, which bounds the memory of full-size images. */}
            {Math.abs(index - currentIndex) <= 1 && (
              <ZoomablePhoto
                isZoomed={zoomedIndex === index}
                onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
              >
                <PhotoImage
                  uri={uri}
                  label={formatPosition(index)}
                  contentFit="contain"
                  isSensitive={isSensitive}
                  isFullResolution
                  style={styles.photo}
                />
              </ZoomablePhoto>
            )}
          </View>
        ))}
      </ScrollView>
      {uris.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon={CaretLeftIcon}
            label={t('photos.previous')}
            color="onAccent"
            isDisabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <IconButton
            icon={CaretRightIcon}
            label={t('photos.next')}
            color="onAccent"
            isDisabled={currentIndex === uris.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      )}
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.transparent },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xxxl,
    padding: spacing.md,
  },
});
