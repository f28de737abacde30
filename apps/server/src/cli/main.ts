import '../platform/jitless';

// A bundle would run a plain import first.
await import('./program');
