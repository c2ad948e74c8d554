import { defineMessages } from '../define-messages';

export const photos = defineMessages({
  en: {},
  ja: {},
});
