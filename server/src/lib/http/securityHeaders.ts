interface PolicyOptions {
  nonce: string;
  tileUrlTemplate: string | undefined;
  /** React's development build evaluates code to reconstruct stack traces. */
  allowsEval: boolean;
}

/** Maps "https://{s}.tiles.example/{z}/{x}/{y}.png" to "https://*.tiles.example". */
function getTileSource(tileUrlTemplate: string): string {
  const { protocol, host } = new URL(tileUrlTemplate);
  return `${protocol}//${host.replace(/^.*\{s\}[^.]*/, '*')}`;
}

export function buildContentSecurityPolicy(options: PolicyOptions): string {
  const { nonce, tileUrlTemplate, allowsEval } = options;
  const directives = [
    ["default-src 'self'"],
    [`script-src 'self' 'nonce-${nonce}'`, allowsEval && "'unsafe-eval'"],
    // Radix and the toasts insert style elements.
    ["style-src 'self' 'unsafe-inline'"],
    // Leaflet cancels a tile's download by setting a data URL as its source.
    ["img-src 'self' data:", tileUrlTemplate && getTileSource(tileUrlTemplate)],
    ["object-src 'none'"],
    ["base-uri 'none'"],
    ["form-action 'self'"],
    ["frame-ancestors 'none'"],
  ];
  return directives.map((parts) => parts.filter(Boolean).join(' ')).join('; ');
}

export const STATIC_SECURITY_HEADERS = {
  'X-Frame-Options': 'DENY',
  'X-Content-Type-Options': 'nosniff',
  // A tile server can require the origin as the referrer.
  'Referrer-Policy': 'strict-origin-when-cross-origin',
  'Cross-Origin-Opener-Policy': 'same-origin',
  'X-Robots-Tag': 'noindex',
};
