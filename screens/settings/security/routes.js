import ChangePasswordScreen from './ChangePasswordScreen';
import RecoveryCodesScreen from './RecoveryCodesScreen';
import SessionsScreen from './SessionsScreen';
import TwoFactorScreen from './TwoFactorScreen';
import TwoFactorSetupScreen from './TwoFactorSetupScreen';

export const securityRoutes = [
  { name: 'TwoFactor', component: TwoFactorScreen },
  { name: 'TwoFactorSetup', component: TwoFactorSetupScreen },
  // The codes are shown once, so an accidental swipe must not close them.
  { name: 'RecoveryCodes', component: RecoveryCodesScreen, options: { gestureEnabled: false } },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'Sessions', component: SessionsScreen },
];
