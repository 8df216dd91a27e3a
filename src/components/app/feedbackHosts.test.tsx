import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import '@/i18n/i18n';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { ConfirmationHost } from './ConfirmationHost';
import { ToastHost } from './ToastHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('dismisses the keyboard when a confirmation opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<ConfirmationHost />);

  act(() =>
    requestConfirmation({
      title: 'Discard the draft?',
      message: 'This cannot be undone.',
      confirmLabel: 'Discard',
      onConfirm: jest.fn(),
    }),
  );

  expect(screen.getByText('Discard the draft?')).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('announces a toast on iOS only, since Android reads the live region', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<ToastHost />);

  act(() => showToast('Profile saved'));

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Profile saved']] : []);
});
