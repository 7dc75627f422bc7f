import SignInScreen from './SignInScreen';

/** The screens of a signed-out app. The first one is the initial screen. */
export const authRoutes = [{ name: 'SignIn', component: SignInScreen }];
