/** The colors of the camera screens, which are the same in both themes. */
export const cameraColors = {
  background: '#2A251D',
  foreground: '#FFFFFF',
  /** Gives light text a contrast ratio of at least 4.5 over a white picture. */
  scrim: 'rgba(17, 14, 10, 0.68)',
} as const;
