import { registerRootComponent } from 'expo';
import App from './App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

function ReleaseApp() {
  return <App services={services} />;
}

registerRootComponent(ReleaseApp);
