import { useFocusEffect } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Refetches the queries under `queryKey`, a constant, whenever the screen gains focus: a tab stays
 * mounted while it is hidden. Returns the same action, for pull to refresh.
 */
export function useRefreshOnFocus(queryKey: QueryKey): () => Promise<void> {
  const queryClient = useQueryClient();
  const refreshQueries = useCallback(
    () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    [queryClient, queryKey],
  );
  useFocusEffect(useCallback(() => void refreshQueries(), [refreshQueries]));
  return refreshQueries;
}
