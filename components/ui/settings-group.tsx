import { Toggle } from '@ui-kitten/components';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '@/lib/theme';

import { DividedCard } from './card';
import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export function SettingsGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      {label ? (
        <Text role="heading" variant="groupLabel" color="textSecondary" style={styles.groupLabel}>
          {label}
        </Text>
      ) : null}
      <DividedCard>{children}</DividedCard>
    </Column>
  );
}

interface RowLabelProps {
  icon: Icon;
  label: string;
  description?: string;
  value?: string;
  tone?: Tone;
}

function RowLabel({ icon, label, description, value, tone }: RowLabelProps) {
  return (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.label}>
        <Row isSpread isWrapping>
          <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
            {label}
          </Text>
          {value ? <Text color="textSecondary">{value}</Text> : null}
        </Row>
        {description ? (
          <Text variant="metadata" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowLabelProps {
  isDisabled?: boolean;
  onPress: () => void;
}

export function SettingsRow({ isDisabled, onPress, ...labelProps }: SettingsRowProps) {
  return (
    <Touchable
      label={labelProps.label}
      aria-valuetext={labelProps.value}
      accessibilityHint={labelProps.description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {!isDisabled && <CaretRightIcon size={16} color={colors.inactiveIcon} />}
    </Touchable>
  );
}

export function SettingsSwitchRow({
  isOn,
  onChange,
  ...labelProps
}: RowLabelProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  return (
    <Touchable
      role="switch"
      label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <View aria-hidden style={styles.toggle}>
        <Toggle status="basic" checked={isOn} focusable={false} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  groupLabel: { paddingHorizontal: spacing.xs, textTransform: 'uppercase' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1, gap: 2 },
  toggle: { pointerEvents: 'none' },
});
