import { useState } from 'react';

import { PinEntry } from './PinEntry';
import { StoreCodeForm } from './StoreCodeForm';
import { useRememberedStoreCode } from '../../hooks/useCashierSignIn';

/** Asks for the store code, unless the phone remembers it, and then for the PIN. `header` holds Screen's header props. */
export function CashierCredentials({ header, onSignIn }) {
  const rememberedCode = useRememberedStoreCode();
  const [typedCode, setTypedCode] = useState(null);
  const [isChangingCode, setIsChangingCode] = useState(false);
  const storeCode = typedCode ?? rememberedCode;

  function acceptCode(code) {
    setTypedCode(code);
    setIsChangingCode(false);
  }

  if (storeCode === null) {
    return null;
  }
  return storeCode === '' || isChangingCode ? (
    <StoreCodeForm header={header} initialCode={storeCode} onSubmit={acceptCode} />
  ) : (
    <PinEntry header={header} storeCode={storeCode} onSignIn={onSignIn} onChangeCode={() => setIsChangingCode(true)} />
  );
}
