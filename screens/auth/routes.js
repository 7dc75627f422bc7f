import ChallengeScreen from './ChallengeScreen';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import SignInScreen from './SignInScreen';

/** The screens of a signed-out app. The first one is the initial screen. */
export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Challenge', component: ChallengeScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
];
