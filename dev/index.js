import { registerRootComponent } from 'expo';
import { use } from 'react';
import App from '../App';
import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
