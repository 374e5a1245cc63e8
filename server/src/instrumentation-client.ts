import { config } from 'zod';

// zod otherwise calls `new Function`, which the Content-Security-Policy reports as a violation.
config({ jitless: true });
