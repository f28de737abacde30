import { configure } from 'arktype/config';

// Left alone, arktype writes source for every schema and compiles it, which takes Hermes seconds.
// It reads this setting as it loads. In a browser, the content security policy has the same effect.
configure({ jitless: true });
