import { Column } from './layout';
import { Text } from './text';

/** The title and subtitle at the top of a form. */
export function PageIntro({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </Column>
  );
}
