import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
// Defines the background task, which the system may run with no screen.
import './src/data/duty/service';

registerRootComponent(App);
