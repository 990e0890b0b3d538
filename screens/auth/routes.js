export const cashierSignInRoute = {
  name: 'CashierSignIn',
  getComponent: () => require('./CashierSignInScreen').CashierSignInScreen,
};

/** The screens before sign-in. The first is the initial one. */
export const authRoutes = [
  { name: 'Welcome', getComponent: () => require('./WelcomeScreen').WelcomeScreen },
  { name: 'PhoneSignIn', getComponent: () => require('./PhoneSignInScreen').PhoneSignInScreen },
  { name: 'SignInCode', getComponent: () => require('./SignInCodeScreen').SignInCodeScreen },
  cashierSignInRoute,
];
