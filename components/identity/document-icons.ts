import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import { CarIcon } from 'phosphor-react-native/src/icons/Car';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';

import type { Icon } from '@/components/ui/icon';
import type { DocumentType } from '@/lib/api/generated';

export const DOCUMENT_ICONS: Record<DocumentType, Icon> = {
  driver_license: CarIcon,
  my_number_card: IdentificationCardIcon,
  passport: AirplaneTiltIcon,
  residence_card: GlobeIcon,
};
