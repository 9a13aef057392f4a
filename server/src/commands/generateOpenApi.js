import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../http/openApi.js';
import { routes } from '../routes.js';

const outputUrl = new URL('../../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
