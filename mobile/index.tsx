import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { createPhoneAdapters } from './src/platform/createPhoneAdapters';

void preventAutoHideAsync();

const platform = createPhoneAdapters(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => <App platform={platform} />);
