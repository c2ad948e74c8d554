import { i18nOptions } from '@/lib/i18n/options';
import openApi from '@/server/openapi.json';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const english = new Map(flattenMessages(i18nOptions.resources.en.translation));
const japanese = new Map(flattenMessages(i18nOptions.resources.ja.translation));

it('has the same keys in both languages', () => {
  expect([...japanese.keys()].sort()).toEqual([...english.keys()].sort());
});

it('uses no placeholder in Japanese that English lacks', () => {
  const mismatchedKeys = [...japanese].filter(([key, text]) =>
    (text.match(/{{\w+}}/g) ?? []).some(
      (placeholder) => placeholder !== '{{count}}' && !english.get(key)!.includes(placeholder),
    ),
  );

  expect(mismatchedKeys).toEqual([]);
});

it("has a message for each of the server's error codes", () => {
  const { enum: errorCodes } = openApi.components.schemas.ErrorCode;

  expect(errorCodes.filter((code) => !english.has(`errors.${code}`))).toEqual([]);
});
