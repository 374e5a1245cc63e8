import type { ComponentProps, ReactNode } from 'react';
import { Typography } from '../Typography';

// The dashboard's text is already large, and a driver cannot scroll.
const MAX_FONT_SCALE = 1.2;

export function DriveText(props: ComponentProps<typeof Typography>): ReactNode {
  return <Typography maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
