export const settings = {
  appearance: {
    title: 'Appearance',
    label: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
} as const;
