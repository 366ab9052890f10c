// Test files share a process, so that libraries load once. Each still gets its own copy of the rest.
import { vi } from 'vitest';

vi.resetModules();
vi.restoreAllMocks();
vi.unstubAllEnvs();
vi.useRealTimers();
