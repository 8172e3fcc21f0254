import { registerRootComponent } from 'expo';

import App from './App';
import { createNativePlatform } from './src/platform/createNativePlatform';

const platform = createNativePlatform();

registerRootComponent(() => <App platform={platform} />);
