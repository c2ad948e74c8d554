import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CenteredText } from '@/components/ui/centered-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { ModalLayer } from '@/components/ui/modal-layer';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { EmptyState } from '@/components/ui/states';
import type { PlaceResponse } from '@/lib/api/generated';
import { colors, readableColumn, spacing } from '@/lib/theme';

import { PlaceList } from './place-list';
import { usePlaceSearch } from './use-place-search';

interface PlaceSearchProps {
  /** Replaces the search box's placeholder and accessible name. */
  label?: string;
  /** The caller closes the search, or changes what it asks for. */
  onSelect: (place: PlaceResponse) => void;
  onClose: () => void;
  /** Shortcuts, shown while the search box is empty. */
  children?: ReactNode;
}

function PlaceSearchContent({ label, onSelect, onClose, children }: PlaceSearchProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [text, setText] = useState('');
  const { query, hasText, isCurrent } = usePlaceSearch(text);

  function selectFirstResult() {
    const firstPlace = query.data?.[0];
    if (isCurrent && firstPlace) onSelect(firstPlace);
  }

  function renderPlaces(places: PlaceResponse[]) {
    if (places.length > 0) return <PlaceList places={places} onSelect={onSelect} />;
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={t('places.empty.title')}
        message={t('places.empty.message')}
      />
    );
  }

  return (
    <Screen>
      <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
        <Row gap="xs" style={readableColumn}>
          <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={onClose} />
          <View style={styles.searchBox}>
            <SearchInput
              autoFocus
              label={label ?? t('places.searchLabel')}
              value={text}
              onChangeText={setText}
              onSubmitEditing={selectFirstResult}
            />
          </View>
        </Row>
      </View>
      <ScrollBody>
        {hasText ? (
          // Not flexible, so that a centred state stays above the keyboard.
          <View style={query.isPending && styles.skeleton}>
            <QueryContent query={query}>{renderPlaces}</QueryContent>
          </View>
        ) : (
          <>
            {children}
            <CenteredText variant="metadata" color="textSecondary">
              {t('places.hint')}
            </CenteredText>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

/** A full-screen search. It starts empty each time it opens, and when `label` changes. */
export function PlaceSearchModal({ isOpen, ...props }: PlaceSearchProps & { isOpen: boolean }) {
  return (
    <ModalLayer isOpen={isOpen} onClose={props.onClose}>
      <PlaceSearchContent key={props.label} {...props} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  searchBox: { flex: 1 },
  // LoadingState brings its own gutter.
  skeleton: { margin: -spacing.lg },
});
