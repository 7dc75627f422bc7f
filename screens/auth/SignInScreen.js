import appConfig from '../../app.json';
import Screen from '../../components/Screen';

export default function SignInScreen() {
  return <Screen variant="hero" title={appConfig.expo.name} />;
}
