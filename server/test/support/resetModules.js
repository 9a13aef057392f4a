import { vi } from 'vitest';

// Runs before each test file. The project's modules are evaluated again, so each file has its own
// server and database, while the packages in node_modules stay loaded in the worker.
vi.resetModules();
