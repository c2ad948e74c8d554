import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { radii } from '@/lib/theme';

interface DocumentPhotosProps {
  /** The front, then the back. */
  urls: string[];
  /** Fetches new URLs. */
  onRetry(): void;
}

export function DocumentPhotos({ urls, onRetry }: DocumentPhotosProps) {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [failedUrl, setFailedUrl] = useState('');
  if (urls.length === 0) return <Banner tone="neutral" title={t('identityReview.photosDeleted')} />;

  return (
    <Column>
      {urls.includes(failedUrl) && (
        <Banner
          tone="danger"
          title={t('photos.loadFailed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {urls.map((url, index) => (
        <Touchable
          key={index}
          label={t('onboarding.identity.viewPhoto', {
            side: t(index === 0 ? 'onboarding.side.front' : 'onboarding.side.back'),
          })}
          onPress={() => setViewerIndex(index)}
        >
          <PhotoImage
            uri={url}
            isSensitive
            onError={() => setFailedUrl(url)}
            style={styles.photo}
          />
        </Touchable>
      ))}
      <PhotoViewer
        uris={urls}
        index={viewerIndex}
        isSensitive
        onClose={() => setViewerIndex(null)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
});
