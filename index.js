import { registerRootComponent } from 'expo';

import App from './App';
import { deviceServices } from './services';

function PhoneApp() {
  return <App services={deviceServices} />;
}

registerRootComponent(PhoneApp);
