import { z } from 'zod';

// Zod probes for `eval` as it builds a shape, which the web app's security policy reports.
z.config({ jitless: true });
