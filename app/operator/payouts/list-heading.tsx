import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/lib/theme';

/** The last element of a PagedList's header. Its margin widens the list gap to a section gap. */
export function ListHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="sectionTitle" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
});
