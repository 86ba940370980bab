export const durationMs = { press: 120, exit: 200, transition: 300, count: 600 } as const;

export const spring = {
  slide: { damping: 30, stiffness: 240, mass: 0.9 },
  release: { damping: 12, stiffness: 320, mass: 0.7 },
} as const;
