import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getImageCacheKey } from '@/lib/photos/image-cache';
import { colors } from '@/lib/theme';

interface PhotoImageProps {
  uri: string;
  /** Omit it inside a control that has its own name. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** Keeps the image out of the disk cache. Required for ID photos. */
  isSensitive?: boolean;
  /** Keeps the decoded image at full size, so that it stays sharp when zoomed. */
  isFullResolution?: boolean;
  onError?(): void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({
  uri,
  label,
  contentFit = 'cover',
  isSensitive,
  isFullResolution,
  onError,
  style,
}: PhotoImageProps) {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function handleError() {
    setFailedUri(uri);
    onError?.();
  }

  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <View accessible role="img" aria-label={t('photos.loadFailed')}>
          <ImageBrokenIcon size={28} color={colors.inactiveIcon} />
        </View>
      ) : (
        <Image
          source={{ uri, cacheKey: getImageCacheKey(uri) }}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          cachePolicy={isSensitive ? 'memory' : 'memory-disk'}
          allowDownscaling={!isFullResolution}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.recessed,
  },
});
