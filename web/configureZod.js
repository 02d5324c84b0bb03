import { config } from 'zod';

// The content security policy forbids eval. Schemas read this setting when they are created.
config({ jitless: true });
