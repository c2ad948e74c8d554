import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { NO_FILTERS, type TaskFilters } from '@/lib/api/tasks';
import { formatMinutes } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import { updateMapPreferences, useMapPreferences } from '@/lib/map/preferences-store';

export const FILTER_NAMES = ['maxMinutes', 'minReward'] as const;

const FILTER_OPTIONS = {
  maxMinutes: [null, 5, 10, 15, 20, 30, 60],
  minReward: [null, 300, 500, 800, 1000, 1500],
};

export function formatFilter(t: TFunction, name: keyof TaskFilters, value: number | null): string {
  if (value === null) return t('map.filters.any');
  return name === 'maxMinutes'
    ? t('map.filters.upTo', { duration: formatMinutes(value) })
    : t('map.filters.atLeast', { reward: formatYen(value) });
}

/** Mount it to open it: the selection starts from the filters in effect. */
export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(useMapPreferences().filters);

  function applyFilters() {
    updateMapPreferences({ filters });
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('map.filters.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={t('map.filters.reset')}
            variant="secondary"
            onPress={() => setFilters(NO_FILTERS)}
          />
          <Button label={t('map.filters.apply')} onPress={applyFilters} />
        </ButtonRow>
      }
    >
      {FILTER_NAMES.map((name) => (
        <Column key={name} gap="xs">
          <Text role="heading" variant="cardTitle">
            {t(`map.filters.${name}`)}
          </Text>
          <ChipGroup>
            {FILTER_OPTIONS[name].map((value) => (
              <Chip
                key={value}
                label={formatFilter(t, name, value)}
                isSelected={filters[name] === value}
                onPress={() => setFilters({ ...filters, [name]: value })}
              />
            ))}
          </ChipGroup>
        </Column>
      ))}
    </Sheet>
  );
}
