import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Dialog } from '@/components/ui/dialog';
import { Footer } from '@/components/ui/footer';
import { Input } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ToastHost } from '@/components/ui/toast-host';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast-store';
import { renderComponent } from '@/tests/support/render';

it('ignores a press on a pending Button', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isPending onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('reveals a password on request', async () => {
  await renderComponent(<Input label="Password" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('announces the error of an Input to screen readers', async () => {
  await renderComponent(<Input label="Email" error="Enter your email." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email.');
});

it.each(['en', 'ja'])('announces the error of a Footer once in %s', async (language) => {
  await i18n.changeLanguage(language);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await renderComponent(<Footer error="Not saved.">{null}</Footer>);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

it('passes the picked date to onChange', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField mode="date" label="Birth date" value="" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Birth date' }));
  fireEvent.changeText(screen.getByTestId('date-picker'), '1990-04-01');

  expect(onChange).toHaveBeenCalledWith('1990-04-01');
});

it('shows one of two open modals at a time', async () => {
  await renderComponent(
    <>
      <Sheet isOpen title="First" onClose={jest.fn()}>
        <Text>Content</Text>
      </Sheet>
      <Dialog isOpen title="Second" confirmLabel="OK" onConfirm={jest.fn()} onClose={jest.fn()} />
    </>,
  );

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

it('hides a toast on an upward swipe', async () => {
  showToast({ message: 'Approved.', onPress: jest.fn() });
  await renderComponent(<ToastHost />);

  act(() => fireGestureHandler(getByGestureTestId('toast-swipe')));

  expect(screen.queryByText('Approved.')).toBeNull();
});
