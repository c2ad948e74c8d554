import { useNavigation } from '@react-navigation/native';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/ui/settings-group';

export function TermsLink({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup>
      <SettingsRow
        icon={FileTextIcon}
        label={t('terms.title')}
        description={t('terms.linkDescription')}
        onPress={() => navigation.navigate('AssignmentTerms', { assignmentId })}
      />
    </SettingsGroup>
  );
}
