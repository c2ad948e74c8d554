import { defineMessages } from '../define-messages';

export const places = defineMessages({
  en: {
    searchLabel: 'Station, area or address',
    hint: 'Search in Japanese or romaji, or by postal code.\nFor example: Shibuya, Fuchu Tokyo, 104-0061',
    prefecture: 'Prefecture',
    empty: {
      title: 'No places found',
      message: 'Check the spelling, or try a nearby station or the city’s name.',
    },
    noSuggestions: 'No matching places. Try starting with the city or ward.',
    suggestionsFailed: 'Couldn’t load suggestions',
  },
  ja: {
    searchLabel: '駅名・地名・住所で検索',
    hint: 'ひらがなや郵便番号でも検索できます。\n例：しぶや、府中 東京、104-0061',
    prefecture: '都道府県',
    empty: {
      title: '場所が見つかりませんでした',
      message: '入力内容を確認するか、近くの駅名や市区町村名でお試しください。',
    },
    noSuggestions: '候補が見つかりません。市区町村名から入力してみてください。',
    suggestionsFailed: '候補を読み込めませんでした',
  },
});
