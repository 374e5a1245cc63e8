@import 'tailwindcss' source('..');
@import 'leaflet/dist/leaflet.css' layer(components);

/* The phone app's colours. `static` emits unused ones too, because the map reads them by name. */
@theme static {
  --color-*: initial;
  --color-background: #140e0a;
  --color-sidebar: #1a120d;
  --color-card: #221811;
  --color-raised: #30241a;
  --color-separator: #3a2d22;
  --color-control: #57483a;
  --color-primary: #f1e9dc;
  --color-secondary: #ab9d8a;
  --color-accent: #5db8e8;
  --color-success: #3ecf7a;
  --color-warning: #f5a623;
  --color-danger: #ff6257;
  --color-neutral: #9a9188;
  --color-road-sign: #2458a8;
  --color-map-land: #1c1712;
  --color-map-line: #8a7c6a;
  --color-overlay: #000000b3;
  --color-white: #ffffff;
}

@layer base {
  html {
    color-scheme: dark;
    accent-color: var(--color-accent);
    scrollbar-color: var(--color-control) transparent;
  }

  body {
    @apply bg-background text-sm text-primary antialiased;
  }

  * {
    @apply border-separator;
    scrollbar-width: thin;
  }

  :focus-visible {
    @apply outline-2 outline-offset-1 outline-accent;
  }

  ::selection {
    @apply bg-accent text-background;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  .lucide {
    @apply size-4 shrink-0;
  }
}

@layer components {
  .leaflet-container {
    @apply bg-map-land font-sans;
  }

  /* Turns a light base map into a dark one, on which the delay colours stand out. */
  .leaflet-tile-pane {
    filter: grayscale(1) invert(1) sepia(0.3) brightness(0.8);
  }

  .leaflet-touch .leaflet-bar {
    @apply overflow-hidden rounded-lg border border-separator;
  }

  .leaflet-touch .leaflet-bar a {
    @apply grid size-9 place-items-center border-separator bg-raised font-sans text-lg font-normal text-primary hover:bg-control pointer-coarse:size-11;
  }

  .leaflet-control-scale-line {
    @apply border-control bg-map-land/85 text-secondary text-shadow-none;
  }

  .leaflet-tooltip {
    @apply rounded-md border-control bg-raised px-2 py-1 text-primary before:hidden;
  }
}
