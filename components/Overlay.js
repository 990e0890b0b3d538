import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { overlayStore } from './OverlayHost';
import { layout } from '../theme';

function updateContents(update) {
  const contentsById = new Map(overlayStore.getState().contentsById);
  update(contentsById);
  overlayStore.setState({ contentsById });
}

/**
 * Shows children above the navigator while it is mounted, and calls onClose on Android's back button
 * and on VoiceOver's escape gesture.
 * It is not a native Modal, because iOS shows only one of those at a time and covers toasts with it.
 */
export function Overlay({ onClose, children }) {
  const id = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View collapsable={false} onAccessibilityEscape={() => onClose()} style={layout.fill}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    );
    updateContents((contentsById) => contentsById.set(id, content));
  }, [children, id, navigation, onClose, route]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => updateContents((contentsById) => contentsById.delete(id));
  }, [id]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return null;
}
