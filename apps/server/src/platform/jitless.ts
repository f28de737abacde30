import { configure } from 'arktype/config';

// Left alone, arktype compiles source for every part of every schema, which takes a second and 50 MB.
// It reads this setting as it loads.
configure({ jitless: true });
