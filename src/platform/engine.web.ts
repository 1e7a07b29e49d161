import { config } from 'zod';

// The content security policy forbids compiling code, which zod tries as each schema is built.
config({ jitless: true });
