import { vi } from 'vitest';

// Runs before each test file. The support modules are evaluated again, so each file has its own
// server and database, while the server's code and its packages stay loaded in the worker.
vi.resetModules();
