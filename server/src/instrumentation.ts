/** Next.js calls this once when the web process starts, and not during the build. */
export async function register(): Promise<void> {
  if (process.env.NEXT_RUNTIME === 'nodejs') {
    const { checkConfigAtStartup } = await import('./lib/startup');
    const { enableConnectionDraining } = await import('./lib/http/connectionDraining');
    checkConfigAtStartup();
    enableConnectionDraining();
  }
}
