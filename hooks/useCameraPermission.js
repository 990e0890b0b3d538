import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Asks for the camera, and returns 'pending', 'granted' or 'denied'. It notices a change made in the phone's settings. */
export function useCameraPermission() {
  const { device, reportError } = useServices();
  const [permission, setPermission] = useState('pending');

  useEffect(() => {
    const applyAnswer = (answer) =>
      answer.then((isGranted) => setPermission(isGranted ? 'granted' : 'denied'), reportError);
    applyAnswer(device.camera.requestPermission());
    // Only a check: on Android the permission dialog itself backgrounds the app, so asking again would loop.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && applyAnswer(device.camera.hasPermission()),
    );
    return () => subscription.remove();
  }, [device, reportError]);

  return permission;
}
