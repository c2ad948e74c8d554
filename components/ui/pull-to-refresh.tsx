import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '@/lib/theme';

/** Spins only for the user's own pull. Android passes the scroll view in `props.children`. */
export function PullToRefresh({ onRefresh, ...props }: { onRefresh: () => Promise<unknown> }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}
