import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PlaceSearchModal } from '@/components/places/place-search-modal';
import { PlaceSuggestions } from '@/components/places/place-suggestions';
import { getErrorMessage, ApiError } from '@/lib/api/errors';
import type { PlaceResponse } from '@/lib/api/generated';
import { fakeApi, neverRespond } from '@/tests/support/fake-api';
import { renderComponent } from '@/tests/support/render';

const ROUTE = 'GET /places/search';
const PLACES: PlaceResponse[] = [
  { name: '府中市', context: '東京都', kind: 'municipality', lat: 35.67, lng: 139.48 },
  { name: '府中市', context: '広島県', kind: 'municipality', lat: 34.57, lng: 133.24 },
];

function typeText(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Station, area or address'), text);
}

function submitText() {
  fireEvent(screen.getByPlaceholderText('Station, area or address'), 'submitEditing');
}

async function openSearch(reply: object = PLACES) {
  const onSelect = jest.fn();
  fakeApi.setRoute(ROUTE, reply);
  await renderComponent(
    <PlaceSearchModal isOpen onSelect={onSelect} onClose={jest.fn()}>
      <Text>Home shortcut</Text>
    </PlaceSearchModal>,
  );
  return { onSelect };
}

describe('PlaceSearchModal', () => {
  it('shows the shortcuts while the search box is blank', async () => {
    await openSearch();

    typeText('　');

    expect(screen.getByText('Home shortcut')).toBeOnTheScreen();
  });

  it('selects one of two namesakes by its context', async () => {
    const { onSelect } = await openSearch();

    typeText('府中');
    fireEvent.press(await screen.findByRole('button', { name: '府中市, 広島県' }));

    expect(onSelect).toHaveBeenCalledWith(PLACES[1]);
  });

  it('sends one request for consecutive keystrokes', async () => {
    await openSearch();

    ['ふ', 'ふち', 'ふちゅう'].forEach(typeText);
    await screen.findByText('東京都');

    expect(fakeApi.getRequests(ROUTE).map(({ query }) => query.q)).toEqual(['ふちゅう']);
  });

  it('selects the first result on the search key', async () => {
    const { onSelect } = await openSearch();
    typeText('府中');
    await screen.findByText('東京都');

    submitText();

    expect(onSelect).toHaveBeenCalledWith(PLACES[0]);
  });

  it('ignores the search key while the results belong to earlier text', async () => {
    const { onSelect } = await openSearch();
    typeText('府中');
    await screen.findByText('東京都');

    typeText('渋谷');
    submitText();

    expect(onSelect).not.toHaveBeenCalled();
  });

  it('shows a skeleton until the first results arrive', async () => {
    await openSearch(neverRespond);

    typeText('府中');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('shows the empty state when nothing matches', async () => {
    await openSearch([]);

    typeText('xyzzy');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });

  it('loads the results on Retry after a network error', async () => {
    await openSearch();
    fakeApi.isOffline = true;
    typeText('府中');
    await screen.findByText(getErrorMessage(new ApiError('network', '')));

    fakeApi.isOffline = false;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('東京都')).toBeOnTheScreen();
  });
});

describe('PlaceSuggestions', () => {
  it('selects a suggestion', async () => {
    const onSelect = jest.fn();
    fakeApi.setRoute(ROUTE, PLACES);
    await renderComponent(<PlaceSuggestions text="府中" onSelect={onSelect} />);

    fireEvent.press(await screen.findByRole('button', { name: '府中市, 東京都' }));

    expect(onSelect).toHaveBeenCalledWith(PLACES[0]);
  });

  it('sends no request for empty text', async () => {
    await renderComponent(<PlaceSuggestions text="" onSelect={jest.fn()} />);

    expect(fakeApi.getRequests(ROUTE)).toEqual([]);
  });

  it('shows a hint when nothing matches', async () => {
    fakeApi.setRoute(ROUTE, []);

    await renderComponent(<PlaceSuggestions text="xyzzy" onSelect={jest.fn()} />);

    expect(await screen.findByText(/No matching places/)).toBeOnTheScreen();
  });

  it('shows a banner when the request fails', async () => {
    await renderComponent(<PlaceSuggestions text="府中" onSelect={jest.fn()} />);

    expect(await screen.findByText('Couldn’t load suggestions')).toBeOnTheScreen();
  });
});
