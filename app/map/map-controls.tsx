import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { countTasks, type TaskSearchResult } from '@/lib/api/tasks';
import { formatInteger } from '@/lib/format/numbers';
import { sizes, spacing } from '@/lib/theme';

import { FloatingButton } from './floating-button';

interface MapControlsProps {
  result: TaskSearchResult | undefined;
  hasUserPosition: boolean;
  isListShown: boolean;
  onToggleList: () => void;
  onLocate: () => void;
}

/** The list toggle and the locate button, within reach of a thumb. */
export function MapControls({
  result,
  hasUserPosition,
  isListShown,
  onToggleList,
  onLocate,
}: MapControlsProps) {
  const { t } = useTranslation();
  const count = result ? countTasks(result) : 0;
  const listLabel =
    count > 0 ? t('map.showListWithCount', { total: formatInteger(count) }) : t('map.showList');
  return (
    <View style={styles.controls}>
      <FloatingButton
        isDark
        icon={isListShown ? MapTrifoldIcon : ListBulletsIcon}
        label={isListShown ? t('map.showMap') : listLabel}
        accessibleName={t(isListShown ? 'map.showMapLabel' : 'map.showListLabel')}
        onPress={onToggleList}
      />
      {!isListShown && (
        <View style={styles.locateButton}>
          <IconButton
            isFloating
            icon={CrosshairIcon}
            color={hasUserPosition ? 'accent' : 'text'}
            label={t('map.locate')}
            onPress={onLocate}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg + sizes.control + spacing.xs,
    pointerEvents: 'box-none',
  },
  locateButton: { position: 'absolute', right: spacing.lg },
});
