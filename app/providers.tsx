import { ApplicationProvider } from '@ui-kitten/components';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceContext } from '@/lib/device/context';
import type { Device } from '@/lib/device/types';
import { evaMapping, evaTheme } from '@/lib/theme/eva';

type EvaMapping = Extract<
  ComponentProps<typeof ApplicationProvider>,
  { mapping: unknown }
>['mapping'];

export function Providers({ device, children }: { device: Device; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ApplicationProvider mapping={evaMapping as EvaMapping} theme={evaTheme}>
            <DeviceContext value={device}>{children}</DeviceContext>
          </ApplicationProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
