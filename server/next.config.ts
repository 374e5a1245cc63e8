import type { NextConfig } from 'next';
import { FEED_ENCODING_HEADER_RULE } from './src/lib/http/feedEncoding';

const nextConfig: NextConfig = {
  poweredByHeader: false,
  // Without `agentRules` and `agentUpgrade`, `next dev` writes AGENTS.md into the workspace.
  agentRules: false,
  experimental: {
    agentUpgrade: false,
    // Otherwise the header rule also matches /api/Statuses, whose 404 body is not compressed.
    caseSensitiveRoutes: true,
  },
  // `npm run typecheck` checks the types.
  typescript: { ignoreBuildErrors: true },
  serverExternalPackages: ['rate-limiter-flexible'],
  allowedDevOrigins: ['127.0.0.1'],
  // The default position covers the sign-out button.
  devIndicators: { position: 'bottom-right' },
  redirects: async () => [{ source: '/', destination: '/admin', permanent: false }],
  headers: async () => [FEED_ENCODING_HEADER_RULE],
};

export default nextConfig;
