import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoThumbnail } from '@/components/photos/photo-tiles';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Row } from '@/components/ui/layout';
import { spacing } from '@/lib/theme';

interface PhotoGalleryProps {
  uris: string[];
  /** The number in the first thumbnail's accessible name, for a gallery that follows others. */
  firstNumber?: number;
  onRemove?(index: number): void;
}

/** Thumbnails that open the viewer. */
export function PhotoGallery({ uris, firstNumber = 1, onRemove }: PhotoGalleryProps) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (uris.length === 0) return null;
  return (
    <Row isWrapping style={onRemove ? styles.removableTiles : styles.tiles}>
      {uris.map((uri, index) => (
        <PhotoThumbnail
          key={index}
          uri={uri}
          number={firstNumber + index}
          onPress={() => setViewerIndex(index)}
          onRemove={onRemove && (() => onRemove(index))}
        />
      ))}
      <PhotoViewer uris={uris} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { rowGap: spacing.sm },
  // A remove button overhangs its thumbnail.
  removableTiles: { rowGap: spacing.lg, columnGap: spacing.lg },
});
