import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

export function StepIntro({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </Column>
  );
}
