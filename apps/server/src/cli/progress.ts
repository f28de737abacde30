const PATIENCE_MS = 2_000;

/** Says what is going on once `work` takes a while. It writes to stderr: stdout is for results. */
export async function withProgress<T>(
  doing: string,
  work: (setProgress: (howFar: string) => void) => Promise<T>,
): Promise<T> {
  const { stderr } = process;
  const started = performance.now();
  let shown = started;
  let howFar = '';

  function show() {
    const now = performance.now();
    if (now - shown < PATIENCE_MS) return;
    shown = now;
    const line = `${doing}… ${howFar}(${Math.round((now - started) / 1000)} s)`;
    stderr.write(stderr.isTTY ? `\r${line}` : `${line}\n`);
  }

  const timer = setInterval(show, PATIENCE_MS / 4);
  try {
    // The embedded database can keep timers waiting, so each step is also a moment to show it.
    return await work((progress) => {
      howFar = `${progress} `;
      show();
    });
  } finally {
    clearInterval(timer);
    if (stderr.isTTY && shown > started) stderr.write('\n');
  }
}
