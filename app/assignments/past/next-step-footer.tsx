import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import type { AssignmentStatus } from '@/lib/api/generated';
import type { RootStackParams } from '@/lib/navigation/routes';

export function NextStepFooter({ status }: { status: AssignmentStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const isApproved = status === 'approved';
  return (
    <Footer>
      <Button
        label={t(isApproved ? 'assignments.past.viewEarnings' : 'assignments.list.findTasks')}
        onPress={() => navigation.popTo('WorkerTabs', { screen: isApproved ? 'Earnings' : 'Map' })}
      />
    </Footer>
  );
}
