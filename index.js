import { registerRootComponent } from 'expo';

import App from './App';
import { createNativePlatform } from './src/platform/createNativePlatform';
import { runPushTask } from './src/store/pushTask';

const platform = createNativePlatform();

// Defined at module scope, because Android runs the task without mounting a component.
platform.backgroundTask.define(() => runPushTask(platform));

registerRootComponent(() => <App platform={platform} />);
