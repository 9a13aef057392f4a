import { registerRootComponent } from 'expo';

import App from '../App';
import { createPreviewServices } from './previewServices/index.js';

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
