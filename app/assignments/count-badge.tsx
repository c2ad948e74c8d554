import { CheckIcon } from 'phosphor-react-native/src/icons/Check';

import { Badge } from '@/components/ui/badge';

/** Shows `1 / 2`, and only the count once it exceeds what is required. */
export function formatCount(count: number, requiredCount: number): string {
  return count > requiredCount || requiredCount === 0
    ? String(count)
    : `${count} / ${requiredCount}`;
}

export function CountBadge({ count, requiredCount }: { count: number; requiredCount: number }) {
  const label = formatCount(count, requiredCount);
  const isComplete = count > 0 && count >= requiredCount;
  return isComplete ? (
    <Badge tone="success" icon={CheckIcon} label={label} />
  ) : (
    <Badge tone="neutral" label={label} />
  );
}
