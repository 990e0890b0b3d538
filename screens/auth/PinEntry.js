import { useNavigation } from '@react-navigation/native';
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
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCashierSignIn } from '../../hooks/useCashierSignIn';
import { useDevice } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { formatCountdown } from '../../utils/countdown';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../utils/pin';

const SHORT_SCREEN_HEIGHT = 760;

export function PinEntry({ storeCode, onChangeCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const currentMembershipId = useAccount()?.membership.id;
  const isCompact = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const { submitPin, refusal, lockedSeconds } = useCashierSignIn(storeCode);
  const [pin, setPin] = useState('');
  const isLocked = lockedSeconds > 0;
  // Above the keypad of a short screen there is room for the heading or a message, not both.
  const showsHeading = !isCompact || !(isLocked || refusal);

  const [signIn, isSigningIn] = useAction(async () => {
    const membership = await submitPin(pin);
    if (!membership) {
      haptics.signalError();
      setPin('');
    } else if (membership.id === currentMembershipId) {
      // Any other cashier gets a new navigator, which opens on the register.
      navigation.goBack();
    }
  });

  function handleKey(key) {
    setPin((digits) => (key === 'backspace' ? digits.slice(0, -1) : `${digits}${key}`.slice(0, MAX_PIN_LENGTH)));
  }

  return (
    <Screen
      title={t('auth.cashier.title')}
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
