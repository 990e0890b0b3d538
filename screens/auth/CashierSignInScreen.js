import { useState } from 'react';

import { PinEntry } from './PinEntry';
import { StoreCodeForm } from './StoreCodeForm';
import { useRememberedStoreCode } from '../../hooks/useCashierSignIn';

export function CashierSignInScreen() {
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
    <StoreCodeForm initialCode={storeCode} onSubmit={acceptCode} />
  ) : (
    <PinEntry storeCode={storeCode} onChangeCode={() => setIsChangingCode(true)} />
  );
}
