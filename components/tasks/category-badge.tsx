import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { BuildingApartmentIcon } from 'phosphor-react-native/src/icons/BuildingApartment';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { SprayBottleIcon } from 'phosphor-react-native/src/icons/SprayBottle';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Icon } from '@/components/ui/icon';
import type { TaskCategory } from '@/lib/api/generated';

export const CATEGORY_ICONS: Record<TaskCategory, Icon> = {
  inspection: BuildingApartmentIcon,
  light_check: LightbulbIcon,
  sweeping: BroomIcon,
  cleaning: SprayBottleIcon,
  other: ClipboardTextIcon,
};

export function CategoryBadge({ category }: { category: TaskCategory }) {
  const { t } = useTranslation();
  return (
    <Badge tone="info" icon={CATEGORY_ICONS[category]} label={t(`common.category.${category}`)} />
  );
}
