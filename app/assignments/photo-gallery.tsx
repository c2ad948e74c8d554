import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/photo-tiles';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Row } from '@/components/ui/layout';
import { spacing } from '@/lib/theme';

/** Thumbnails that open the viewer and cannot be removed. */
export function PhotoGallery({ uris }: { uris: string[] }) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (uris.length === 0) return null;
  return (
    <Row isWrapping style={styles.tiles}>
      {uris.map((uri, index) => (
        <PhotoThumbnail
          key={index}
          uri={uri}
          number={index + 1}
          onPress={() => setViewerIndex(index)}
        />
      ))}
      <PhotoViewer uris={uris} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { rowGap: spacing.sm },
});
