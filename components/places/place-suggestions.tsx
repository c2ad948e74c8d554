import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/lib/api/errors';
import type { PlaceResponse } from '@/lib/api/generated';
import { colors } from '@/lib/theme';

import { PlaceList } from './place-list';
import { usePlaceSearch } from './use-place-search';

const MAX_SUGGESTIONS = 4;

/** Goes under an address field. It shows nothing while `text` is empty. */
export function PlaceSuggestions({
  text,
  onSelect,
}: {
  text: string;
  onSelect: (place: PlaceResponse) => void;
}) {
  const { t } = useTranslation();
  const { query, hasText } = usePlaceSearch(text);

  if (!hasText) return null;
  if (query.error && !query.isFetching) {
    return (
      <Banner
        tone="warning"
        title={t('places.suggestionsFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (!query.data) {
    return (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        color={colors.accent}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <Text variant="metadata" color="textSecondary">
        {t('places.noSuggestions')}
      </Text>
    );
  }
  return <PlaceList places={query.data.slice(0, MAX_SUGGESTIONS)} onSelect={onSelect} />;
}
