import { light, mapping } from '@eva-design/eva';

import { colors, FONT_FAMILY, opacities, radii, sizes, spacing, tones, typography } from './index';

type StyleParameters = Record<string, string | number>;
type StatefulParameters = Record<string, string | number | Record<string, StyleParameters>>;

export const evaTheme = {
  ...light,
  'color-primary-500': colors.accent,
  'color-primary-600': colors.accentPressed,
  'text-basic-color': colors.text,
};

export const buttonColors = {
  primary: { fill: colors.accent, border: colors.accent, label: 'onAccent' },
  secondary: { fill: colors.recessed, border: colors.border, label: 'accent' },
  danger: { fill: colors.danger, border: colors.danger, label: 'onAccent' },
  dangerTint: { fill: tones.danger.fill, border: tones.danger.border, label: 'danger' },
  text: { fill: colors.transparent, border: colors.transparent, label: 'accent' },
  dangerText: { fill: colors.transparent, border: colors.transparent, label: 'danger' },
} as const;

function mapValues<From, To>(record: Record<string, From>, convert: (value: From) => To) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

/** Describes one UI Kitten component whose `status` prop selects among `statuses`. */
function defineComponent(
  base: StatefulParameters,
  statuses: Record<string, StatefulParameters>,
  states: string[],
) {
  const parameters: object = Object.assign({}, base, ...Object.values(statuses));
  return {
    meta: {
      scope: 'all',
      parameters: mapValues({ ...parameters }, (value) => ({ type: typeof value })),
      appearances: { default: { default: true } },
      variantGroups: { status: mapValues(statuses, () => ({ default: false })) },
      states: Object.fromEntries(
        states.map((state, priority) => [state, { default: false, priority, scope: 'all' }]),
      ),
    },
    appearances: { default: { mapping: base, variantGroups: { status: statuses } } },
  };
}

/**
 * UI Kitten compiles every combination of variant and state at start-up, which takes over a second
 * on Hermes for Eva's full mapping. This one holds only the controls and variants in use.
 */
export const evaMapping = {
  ...mapping,
  components: {
    Text: defineComponent({ fontFamily: FONT_FAMILY }, typography, []),
    Button: defineComponent(
      {
        minHeight: sizes.control,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.button,
        borderWidth: 1,
        opacity: 1,
        state: {
          active: { opacity: opacities.pressed },
          disabled: { opacity: opacities.disabled },
        },
      },
      mapValues(buttonColors, ({ fill, border }) => ({
        backgroundColor: fill,
        borderColor: border,
      })),
      ['hover', 'focused', 'active', 'disabled'],
    ),
    Toggle: defineComponent(
      {
        width: 51,
        height: 31,
        borderRadius: radii.full,
        borderWidth: 2,
        borderColor: colors.inputBorder,
        backgroundColor: colors.inputBorder,
        thumbWidth: 27,
        thumbHeight: 27,
        thumbBorderRadius: radii.full,
        thumbBackgroundColor: colors.card,
        iconWidth: 0,
        iconHeight: 0,
        state: { checked: { borderColor: colors.accent, backgroundColor: colors.accent } },
      },
      { basic: {} },
      ['checked'],
    ),
  },
};
