import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PinDots } from './PinDots';
import { StoreCodeCard } from './StoreCodeCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Keypad } from '../../components/Keypad';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useCashierSignIn } from '../../hooks/useCashierSignIn';
import { useDevice } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { formatCountdown } from '../../utils/countdown';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../utils/pin';

const SHORT_SCREEN_HEIGHT = 760;

export function PinEntry({ header, storeCode, onChangeCode, onSignIn }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const { submitPin, refusal, lockedSeconds } = useCashierSignIn(storeCode);
  const [pin, setPin] = useState('');
  const isLocked = lockedSeconds > 0;
  // Above the keypad of a short screen there is room for the heading or a message, not both.
  const showsHeading = !isCompact || !(isLocked || refusal);

  const [signIn, isSigningIn] = useAction(async () => {
    const membership = await submitPin(pin);
    if (membership) {
      onSignIn?.(membership);
    } else {
      haptics.signalError();
      setPin('');
    }
  });

  function handleKey(key) {
    setPin((digits) => (key === 'backspace' ? digits.slice(0, -1) : `${digits}${key}`.slice(0, MAX_PIN_LENGTH)));
  }

  return (
    <Screen
      {...header}
      footer={
        <>
          <Keypad onKey={handleKey} isDisabled={isLocked || isSigningIn} />
          <Button
            label={t('auth.cashier.submit')}
            onPress={signIn}
            isDisabled={pin.length < MIN_PIN_LENGTH}
            isBusy={isSigningIn}
          />
        </>
      }
    >
      <StoreCodeCard storeCode={storeCode} isCompact={isCompact} onPress={onChangeCode} />
      <View style={isCompact ? styles.compactPrompt : styles.prompt}>
        {showsHeading && (
          <Text variant="title" role="heading" align="center">
            {t('auth.cashier.pinHeading')}
          </Text>
        )}
        <PinDots digitCount={pin.length} />
        {isLocked && (
          <Banner
            tone="red"
            icon="lock-closed-outline"
            message={t('auth.cashier.locked', { time: formatCountdown(lockedSeconds) })}
          />
        )}
        {refusal && <Banner tone="red" message={t(`auth.cashier.${refusal.code}`, { count: refusal.attemptsLeft })} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.screen, paddingTop: 24 },
  compactPrompt: { gap: spacing.inline },
});
