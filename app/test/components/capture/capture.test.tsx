import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { openSettings } from 'react-native-permissions';
import { ThemeProvider } from 'styled-components/native';

import { BadgeScanner } from '../../../src/components/capture/BadgeScanner';
import { FaceCapture } from '../../../src/components/capture/FaceCapture';
import { VoiceCapture } from '../../../src/components/capture/VoiceCapture';
import '../../../src/i18n/i18n';
import { buildTheme } from '../../../src/themes/theme';
import { phone } from '../../support/native-mocks-phone';

const theme = buildTheme('dark', 'en', false);
const wrapper = ({ children }: { children: ReactNode }) => (
  <ThemeProvider theme={theme}>{children}</ThemeProvider>
);
const onCapture = jest.fn();
const punch = { mode: 'auto', title: 'Clock in', onCapture, onCancel: jest.fn() } as const;

async function passSeconds(seconds: number) {
  for (let passed = 0; passed < seconds; passed++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('a punch takes one photo by itself, and a new one only when the person tries again', async () => {
  render(<FaceCapture {...punch} />, { wrapper });
  await passSeconds(10);
  expect(onCapture.mock.calls).toEqual([[{ bytes: phone.photo, mediaType: 'image/jpeg' }]]);

  screen.rerender(<FaceCapture {...punch} hint="too_dark" attemptsLeft={2} />);
  expect(screen.getByText('Too dark')).toBeOnTheScreen();
  expect(screen.getByText('2 attempts left')).toBeOnTheScreen();

  phone.photo = Uint8Array.of(7);
  fireEvent.press(screen.getByText('Try again'));
  await passSeconds(3);
  expect(onCapture).toHaveBeenCalledTimes(2);
  expect(onCapture).toHaveBeenLastCalledWith({ bytes: phone.photo, mediaType: 'image/jpeg' });
});

test('an enrollment waits for the shutter, and lights the screen only while it is open', async () => {
  render(<FaceCapture {...punch} mode="manual" />, { wrapper });
  await passSeconds(5);
  expect(onCapture).not.toHaveBeenCalled();
  expect(phone.bright).toBe(true);

  fireEvent.press(screen.getByText('Take photo'));
  await passSeconds(1);
  expect(onCapture).toHaveBeenCalledTimes(1);
  screen.unmount();
  expect(phone.bright).toBe(false);
});

test('the reason comes before the prompt, and a refusal leads to the settings', async () => {
  phone.permissions.camera = 'denied';
  phone.promptAnswer = 'blocked';
  render(<FaceCapture {...punch} />, { wrapper });
  await passSeconds(1);
  fireEvent.press(screen.getByText('Allow camera'));
  await passSeconds(3);
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(onCapture).not.toHaveBeenCalled();
});

test('a camera that is in use can be tried again', async () => {
  phone.cameraWorks = false;
  render(<FaceCapture {...punch} />, { wrapper });
  await passSeconds(1);
  expect(screen.getByText('The camera is not working')).toBeOnTheScreen();

  phone.cameraWorks = true;
  fireEvent.press(screen.getByText('Try again'));
  await passSeconds(3);
  expect(onCapture).toHaveBeenCalledTimes(1);
});

test('a recording stops by itself and leaves no file behind', async () => {
  render(<VoiceCapture {...punch} />, { wrapper });
  await passSeconds(10);
  expect(onCapture.mock.calls).toEqual([[{ bytes: phone.recording, mediaType: 'audio/mp4' }]]);
  expect(phone.files.size).toBe(0);
});

test('a recording that was cancelled is thrown away', async () => {
  render(<VoiceCapture {...punch} />, { wrapper });
  await passSeconds(4);
  expect(screen.getByText('Speak now')).toBeOnTheScreen();
  screen.unmount();
  await passSeconds(6);
  expect(onCapture).not.toHaveBeenCalled();
  expect(phone.files.size).toBe(0);
});

test('a paused scanner reports no badge', async () => {
  const onCode = jest.fn();
  render(<BadgeScanner onCode={onCode} paused={false} />, { wrapper });
  await passSeconds(1);
  phone.onBadge?.('first');
  screen.rerender(<BadgeScanner onCode={onCode} paused />);
  phone.onBadge?.('second');
  expect(onCode.mock.calls).toEqual([['first']]);
});
